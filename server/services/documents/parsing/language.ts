import { francAll } from "franc";
import { baseLanguage, LANGUAGES } from "@/contract/languages";

/** On fewer letters than this, the guess is too often wrong. */
const ENOUGH_LETTERS = 150;
const SAMPLE_CHARS = 2000;
/** The best guess scores 1. The student's own language is assumed unless it scores clearly less. */
const CLOSE_SCORE = 0.93;

const OURS = new Set(LANGUAGES.map(baseLanguage));

const isEnough = (sample: string) => (sample.match(/\p{L}/gu)?.length ?? 0) >= ENOUGH_LETTERS;
/** franc gives three-letter codes, and its code for Malay has no two-letter alias. */
const shortCode = (code: string) => (code === "zlm" ? "ms" : baseLanguage(new Intl.Locale(code).language));

function otherLanguage(sample: string, asked: string): string | undefined {
  const guesses = francAll(sample)
    .filter(([, score]) => score >= CLOSE_SCORE)
    .map(([code]) => shortCode(code));
  return guesses.includes(baseLanguage(asked)) ? undefined : guesses.find((language) => OURS.has(language));
}

/**
 * Each page's language where it is plainly not the one asked for, so that the right voice reads it. The language
 * that an office file declares is often just its author's default. A short page goes with the document.
 */
export function pageLanguages(pages: { text: string }[][], asked: string): (string | undefined)[] {
  const samples = pages.map((page) =>
    page
      .map(({ text }) => text)
      .join(" ")
      .slice(0, SAMPLE_CHARS),
  );
  const opening = samples.join(" ").slice(0, SAMPLE_CHARS);
  const usual = isEnough(opening) ? otherLanguage(opening, asked) : undefined;
  return samples.map((sample) => (isEnough(sample) ? otherLanguage(sample, asked) : usual));
}
