import { toSpeech } from "speech-rule-engine";
import { worker, workerEmit } from "workerpool";
import { isChemistry, spellChemistry } from "./chemistry";
import { speakMath, switchToNemeth, switchToSpeech } from "./engine";
import { mathmlForChemistry, mathmlForSpeech, withoutSpeechAids } from "./engineInput";
import { parseLatex, typesetLatex } from "./latex";
import { writeMathml } from "./mathml";
import { formulasIn, outlineOf, renderParts } from "./parts";
import { pictureOf } from "./picture";
import type { MathOutcome, MathRequest } from "./tasks";

/** Parses a formula and sets the engine up to speak it. Gives nothing for one that is too large. */
async function prepare({ latex, locale, maxElements }: MathRequest) {
  workerEmit("started");
  const tree = parseLatex(latex);
  const mathml = writeMathml(tree);
  const chemistry = isChemistry(latex) ? mathmlForChemistry(tree) : undefined;
  const forSpeech = chemistry ?? mathmlForSpeech(tree, locale);
  if (forSpeech.split("</").length > maxElements) return undefined;
  await switchToSpeech(locale, forSpeech);
  const speak = chemistry ? spellChemistry : speakMath;
  return { mathml, chemistry, forSpeech, speak };
}

async function words(request: MathRequest): Promise<MathOutcome<"words">> {
  const input = await prepare(request);
  return input ? { result: input.speak(input.forSpeech) } : { failure: "tooLarge" };
}

async function details(request: MathRequest): Promise<MathOutcome<"details">> {
  const input = await prepare(request);
  if (!input) return { failure: "tooLarge" };
  const outline = outlineOf(input.forSpeech, Boolean(input.chemistry));
  const formulas = formulasIn(outline);
  const spoken = new Map(formulas.map((part) => [part, input.speak(part)]));
  await switchToNemeth();
  const nemeth = toSpeech(input.chemistry ?? input.mathml);
  const brailled = new Map(formulas.map((part) => [part, toSpeech(withoutSpeechAids(part))]));
  const parts = renderParts(outline, spoken, brailled);
  const picture = pictureOf(await typesetLatex(request.latex));
  return { result: { mathml: input.mathml, nemeth, parts, ...(picture && { picture }) } };
}

worker({ words, details });
