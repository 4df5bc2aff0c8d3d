import { splitSentences } from "@/server/services/reading/sentences";

/** How far back a cut looks for the start of a sentence. */
const LOOK_BACK_CHARS = 1000;

/** The last place before `limit` where a sentence starts, or failing that a word, or a character. */
function cutBefore(text: string, limit: number, language: string): number {
  const from = Math.max(Math.ceil(limit / 2), limit - LOOK_BACK_CHARS);
  const tail = text.slice(from, limit);
  const sentence = tail.lastIndexOf(splitSentences(tail, language).at(-1) ?? "");
  return from + (sentence > 0 ? sentence : tail.search(/(?<=\s)\S*$|.?$/u));
}

/** Parts of at most `maxChars`, cut between sentences. They are of even length, so that they are read equally soon. */
export function splitIntoChunks(text: string, maxChars: number, language: string): string[] {
  const chunks: string[] = [];
  let rest = text;
  while (rest.length > maxChars) {
    const even = Math.ceil(rest.length / Math.ceil(rest.length / maxChars));
    const cut = cutBefore(rest, Math.min(maxChars, even + LOOK_BACK_CHARS / 2), language);
    chunks.push(rest.slice(0, cut));
    rest = rest.slice(cut);
  }
  return [...chunks, rest].map((chunk) => chunk.trim()).filter(Boolean);
}
