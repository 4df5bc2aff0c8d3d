import { engineReady, setupEngine, toSpeech } from "speech-rule-engine";

const TOKEN = "<m(?:i|n|text)[^>]*>[^<]*</m\\w+>";
const DIFFERENTIAL = `<mrow><mi>[d∂]</mi>${TOKEN}</mrow>`;
const LONG_FRACTION = new RegExp(`<mfrac>(?!(?:${TOKEN}|${DIFFERENTIAL}){2}</mfrac>)`);

function hasLetterInBothCases(mathml: string): boolean {
  const letters = new Set(mathml.match(/(?<=<mi>)\p{L}(?=<\/mi>)/gu));
  return [...letters].some((letter) => letter !== letter.toLowerCase() && letters.has(letter.toLowerCase()));
}

/** ClearSpeak leaves much to pauses. These preferences put into words what a formula needs to be heard one way. */
function preferencesFor(mathml: string): string {
  return [
    "Roots_RootEnd",
    "AbsoluteValue_AbsEnd",
    LONG_FRACTION.test(mathml) && "Fraction_GeneralEndFrac",
    hasLetterInBothCases(mathml) && "Caps_SayCaps",
  ]
    .filter(Boolean)
    .join(":");
}

// The engine's settings are global. They are safe because a worker runs one task at a time.
async function configure(options: Record<string, string>): Promise<void> {
  await setupEngine(options);
  await engineReady();
}

/** Danish and Spanish have no ClearSpeak, and get MathSpeak, which always speaks the grouping. */
export const switchToSpeech = (locale: string, mathml: string) =>
  configure({
    locale,
    modality: "speech",
    domain: "clearspeak",
    style: preferencesFor(mathml),
    markup: "punctuation",
  });

export const switchToNemeth = () =>
  configure({ locale: "nemeth", modality: "braille", domain: "default", style: "default", markup: "none" });

/** Pauses come as punctuation, which inside a sentence should all be commas. */
const tidyWords = (words: string) =>
  words
    .replace(/\s*[,;.][\s,;.]*(?=\s|$)/g, ",")
    .replace(/:,/g, ":")
    .replace(/\s+/g, " ")
    .replace(/^[, ]+|[, ]+$/g, "");

/** Words for MathML, once the engine is switched to speech. */
export function speakMath(mathml: string): string {
  let words = tidyWords(toSpeech(mathml));
  // Even when asked to, the engine does not call a function's letter a capital, as in F(x) beside f(x).
  for (const letter of new Set(mathml.match(/(?<=<mi>)[FGH](?=<\/mi>)/g))) {
    const capital = tidyWords(toSpeech(`<math><mi>${letter}</mi></math>`));
    words = words
      .replaceAll(capital, letter)
      .replace(new RegExp(`(?<!\\S)${letter}(?![^\\s,])`, "g"), capital);
  }
  return words;
}
