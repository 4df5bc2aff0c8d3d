import type { Phrase } from "@/contract/blocks";

/** Words for one voice. Without a language, they are in the app's. */
export interface Speech {
  text: string;
  language?: string;
}

/** A phrase, cut where a formula's words need another language's voice. */
export function speechOf({ text, formulas = [] }: Phrase, language: string): Speech[] {
  const runs: Speech[] = [];
  let from = 0;
  for (const formula of formulas) {
    if (!formula.language) continue;
    runs.push(
      { text: text.slice(from, formula.at), language },
      { text: formula.words, language: formula.language },
    );
    from = formula.at + formula.words.length;
  }
  if (from === 0) return [{ text, language }];
  return [...runs, { text: text.slice(from), language }].filter((run) => /[\p{L}\p{N}]/u.test(run.text));
}
