import { countGraphemes } from "unicode-segmenter/grapheme";
import { TITLE_LENGTH } from "@/constants/titles";
import { fold } from "./fold";

/** A letter can carry any number of marks, and a record must stay small. The longest emoji has 15 code units. */
const MOST_CODE_UNITS = TITLE_LENGTH * 16;

/** A typed or pasted name as one line, or null if it is too long or has nothing to read. */
export function typedTitle(text: string): string | null {
  const title = text.replace(/\s+/g, " ").trim().normalize("NFC");
  const fits = title.length <= MOST_CODE_UNITS && countGraphemes(title) <= TITLE_LENGTH;
  return fits && fold(title).trim() ? title : null;
}
