/** At most `length` code units. It never ends in half a character, which is not valid text to send. */
export const cutText = (text: string, length: number) =>
  text.slice(0, length).replace(/[\ud800-\udbff]$/, "");
