import { baseLanguage } from "@/contract/languages";

export const TYPE = {
  display: { size: 34, line: 42, bold: true },
  title: { size: 28, line: 36, bold: true },
  subtitle: { size: 22, line: 30, bold: true },
  reading: { size: 18, line: 27, bold: false },
  body: { size: 17, line: 24, bold: false },
  caption: { size: 15, line: 22, bold: false },
} as const;
export type TypeName = keyof typeof TYPE;

export const TYPEFACE = {
  regular: "AtkinsonHyperlegible_400Regular",
  bold: "AtkinsonHyperlegible_700Bold",
} as const;

// prettier-ignore
const COVERED = new Set([
  "cs", "da", "de", "en", "es", "fi", "fr", "hr", "hu", "id", "it", "ms", "nb", "nl", "pl", "pt", "ro", "sk", "sv",
]);

/** Other languages take the system font, so that no word mixes two typefaces. */
export const typefaceCovers = (language: string) => COVERED.has(baseLanguage(language));

/** Headings gain as many points as reading text does, not as many times, as in both systems' own large sizes. */
export function scaledType(name: TypeName, scale: number): { fontSize: number; lineHeight: number } {
  const { size, line } = TYPE[name];
  const fontSize = size + Math.min(size, TYPE.reading.size) * (Math.max(scale, 1) - 1);
  return { fontSize, lineHeight: Math.round((fontSize * line) / size) };
}

/** How far text may grow in what is pinned to the screen: the header, the tab bar and the dock. */
export const PINNED_SCALE = 1.5;

/** About how wide bold text is, in ems. East Asian and Tamil letters are wider than the rest. */
export function emsOf(text: string): number {
  return text.length * (/[\u2e80-\uffff]/.test(text) ? 1 : /[\u0b80-\u0bff]/.test(text) ? 0.85 : 0.55);
}

/** Words, in the scripts that put spaces between them. */
const WORDS = /[^\s\-\u0e00-\u0e7f\u2e80-\uffff]+/g;

/** To keep a word whole, text is never made smaller than body text at 200%. */
const LEAST_FITTED_SIZE = 2 * TYPE.body.size;

/** The largest scale at which no word of `text` is wider than `width`. */
export function fittingScale(name: TypeName, text: string, width: number): number {
  const widest = Math.max(1, ...(text.match(WORDS) ?? []).map(emsOf));
  const { size } = TYPE[name];
  return 1 + (Math.max(width / widest, LEAST_FITTED_SIZE) - size) / Math.min(size, TYPE.reading.size);
}
