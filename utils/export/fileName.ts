import { splitGraphemes } from "unicode-segmenter/grapheme";

const MAX_BYTES = 255;

/** What a phone or a laptop refuses in a name: reserved signs, control characters and halves of a character. */
const REFUSED = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;

const bytesIn = (text: string) => new TextEncoder().encode(text).length;

/** As much of the title as fits before `ending`, such as "-transcript.pdf". */
export function fileName(title: string, ending: string): string {
  let name = "";
  for (const character of splitGraphemes(title.replace(REFUSED, "_"))) {
    if (bytesIn(name + character + ending) > MAX_BYTES) break;
    name += character;
  }
  return (name || "_") + ending;
}
