import { engineReady, setupEngine, toSpeech } from "speech-rule-engine";

const TOKEN = "<m(?:i|n|text)[^>]*>[^<]*</m\\w+>";
const DIFFERENTIAL = `<mrow><mi>[d∂]</mi>${TOKEN}</mrow>`;
const LONG_FRACTION = new RegExp(`<mfrac>(?!(?:${TOKEN}|${DIFFERENTIAL}){2}</mfrac>)`);
export const VECTORS = /∇|mathvariant="bold|[→\u20d7]<\/mo><\/mover>/;

/** The capitals whose small letters are in the formula too. */
function twinnedCapitals(mathml: string): string[] {
  const letters = new Set(mathml.match(/(?<=<mi>)\p{L}(?=<\/mi>)/gu));
  return [...letters].filter(
    (letter) => letter !== letter.toLowerCase() && letters.has(letter.toLowerCase()),
  );
}

/** ClearSpeak leaves much to pauses. These preferences put into words what a formula needs to be heard one way. */
function preferencesFor(mathml: string): string {
  return [
    "Roots_RootEnd",
    "AbsoluteValue_AbsEnd",
    LONG_FRACTION.test(mathml) && "Fraction_GeneralEndFrac",
    // A dot product and a cross product would both be "times".
    VECTORS.test(mathml) && "MultsymbolDot_Dot:MultsymbolX_Cross",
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
    // Hindi spells F and f alike, so only MathSpeak can tell them apart.
    domain: locale === "hi" && twinnedCapitals(mathml).length ? "mathspeak" : "clearspeak",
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

const say = (mathml: string) => tidyWords(toSpeech(mathml));

/** Words for MathML, once the engine is switched to speech. Beside f, F is called a capital. */
export function speakMath(mathml: string): string {
  let words = say(mathml);
  for (const letter of twinnedCapitals(mathml)) {
    // The engine's own preference for this misses some letters, but it names the case of every letter of text.
    const bare = say(`<math><mi>${letter}</mi></math>`);
    const capital = say(`<math><mtext>${letter}</mtext></math>`);
    if (capital.length <= bare.length) continue;
    words = words.replaceAll(capital, bare).replace(/[^\s,]+/g, (word) => (word === bare ? capital : word));
  }
  return words;
}
