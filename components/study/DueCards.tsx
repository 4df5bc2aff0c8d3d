export function DueCards() {
  return null;
}
