import { splitGraphemes } from "unicode-segmenter/grapheme";

const MAX_BYTES = 255;

/**
 * What a phone or a laptop refuses in a name: reserved signs, control characters and halves of a character. Square
 * brackets go too, because expo-file-system leaves them bare in a file's address, which Android then rejects.
 */
const REFUSED = /[/\\:*?"<>|[\]\p{Cc}\p{Cs}]/gu;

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
