import type { Phrase } from "@/contract/blocks";
import type { Formula } from "@/contract/formulas";
import type { FormulaReader } from "@/server/services/math/formulaReader";
import type { Draft } from "./drafts";

/** Letters and digits of the scripts that put spaces between words. */
const SPACED = /(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}])[\p{L}\p{M}\p{N}]/u;

/** Joins the phrases that have text, and moves their formulas' offsets along. */
export function joinPhrases(phrases: readonly Phrase[], gap: string): Phrase {
  let text = "";
  const formulas: Formula[] = [];
  for (const phrase of phrases) {
    if (!phrase.text) continue;
    if (text) text += gap;
    for (const formula of phrase.formulas ?? []) formulas.push({ ...formula, at: formula.at + text.length });
    text += phrase.text;
  }
  return { text, ...(formulas.length > 0 && { formulas }) };
}

/** `5$\times$3` needs spaces round its words, and `$n$th` none. */
function runTogether(left: Phrase | undefined, right: Phrase): boolean {
  if (!left || !SPACED.test(left.text.slice(-1)) || !SPACED.test(right.text.charAt(0))) return false;
  return Boolean(right.formulas) || (Boolean(left.formulas) && left.text.length > 1);
}

/** The draft with its formulas in words. `language` is that of its text. */
export async function speakDraft(draft: Draft, language: string, reader: FormulaReader): Promise<Phrase> {
  const pieces: Phrase[] = [];
  for (const piece of draft) {
    const spoken = typeof piece === "string" ? piece : await reader.speak(piece, language);
    const phrase =
      typeof spoken === "string"
        ? { text: spoken }
        : { text: spoken.words, formulas: [{ ...spoken, at: 0 }] };
    if (runTogether(pieces.at(-1), phrase)) pieces.push({ text: " " });
    pieces.push(phrase);
  }
  return joinPhrases(pieces, "");
}
