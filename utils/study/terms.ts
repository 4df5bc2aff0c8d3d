import { HAN, KANA, runsOf, spacedWords, THAI } from "@/contract/scripts";
import { fold } from "@/utils/fold";
import { spread } from "./excerpts";

const HANGUL = /^[\uac00-\ud7af]/;

/** A word less the ending that its language may change. A Korean letter is a syllable, so two make a stem. */
function stemOf(word: string): string {
  if (HANGUL.test(word)) return word.slice(0, 2);
  return /\d/.test(word) ? word : word.slice(0, Math.min(Math.max(4, word.length - 3), 7));
}

const piecesOfRun = (run: string, size: number, step: number) =>
  Array.from({ length: Math.max(1, Math.floor((run.length - size) / step) + 1) }, (_, index) =>
    run.slice(index * step, index * step + size),
  );

/** At most `count` strings to look for in folded text, the most telling first. It needs no word list for a language. */
export function termsOf(text: string, count: number): string[] {
  const folded = fold(text);
  const words = spacedWords(folded)
    .filter((word) => word.length > 1)
    .sort((a, b) => b.length - a.length);
  const terms = [
    ...words.map(stemOf),
    ...spread(runsOf(folded, HAN + KANA).flatMap((run) => piecesOfRun(run, 2, 1))),
    ...spread(runsOf(folded, THAI).flatMap((run) => piecesOfRun(run, 4, 2))),
    ...runsOf(folded, HAN).flatMap((run) => [...run]),
    ...words,
    // Arabic, Hebrew and Swahili change a word's beginning, and German joins other words to it.
    ...words.filter((word) => word.length > 4).map((word) => word.slice(Math.max(2, word.length - 6))),
  ];
  return [...new Set(terms)].slice(0, count);
}
