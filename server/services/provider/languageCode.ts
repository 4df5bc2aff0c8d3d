import { baseLanguage } from "@/contract/languages";

const englishNames = new Intl.DisplayNames("en", { type: "language", fallback: "none" });
const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
const CODES = [...LETTERS.flatMap((first) => LETTERS.map((second) => first + second)), "haw", "yue"];

/** Whisper's names that differ from Unicode's. */
const WHISPER_NAMES = { bengali: "bn", mandarin: "zh", myanmar: "my", nynorsk: "nn", tagalog: "tl" };

const plain = (name: string) => name.normalize("NFD").replace(/\p{M}/gu, "").trim().toLowerCase();

const CODE_BY_NAME = new Map(Object.entries(WHISPER_NAMES));
for (const code of CODES) {
  const name = englishNames.of(code);
  if (name) CODE_BY_NAME.set(plain(name), new Intl.Locale(code).language);
}

/** "es" for "spanish", "es" or "es-MX", and null for anything that names no language. */
export function languageCode(nameOrCode: string): string | null {
  const code = baseLanguage(CODE_BY_NAME.get(plain(nameOrCode)) ?? nameOrCode.trim());
  return /^(?!und)[a-z]{2,3}$/.test(code) && englishNames.of(code) ? code : null;
}

/** Transcribers take a bare code, and know Norwegian as "no". */
export function transcriberCode(tag: string): string {
  const code = baseLanguage(tag);
  return { nb: "no", fil: "tl" }[code] ?? code;
}
