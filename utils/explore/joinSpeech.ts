import type { Speech } from "@/utils/speech";

/** Puts `gap` between the pieces. Neighbours in one language become one utterance, which a voice reads more fluently. */
export function joinSpeech(pieces: readonly (readonly Speech[])[], gap: string): Speech[] {
  const joined: Speech[] = [];
  for (const [first, ...rest] of pieces) {
    if (!first) continue;
    const last = joined.pop();
    if (!last) joined.push(first);
    else if (last.language === first.language) joined.push({ ...last, text: last.text + gap + first.text });
    else joined.push({ ...last, text: last.text + gap.trimEnd() }, first);
    joined.push(...rest);
  }
  return joined;
}

/** "Denominator: 2 a", with the name in the app's language. */
export const named = (name: string, speech: readonly Speech[]) =>
  joinSpeech([[{ text: name }], speech], ": ");

/** For the screen, or for a screen reader, which has one voice. */
export const spokenText = (speech: readonly Speech[]) => speech.map(({ text }) => text.trim()).join(" ");
