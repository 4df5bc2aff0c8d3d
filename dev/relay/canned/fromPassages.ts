import type { Prompt } from "@/server/services/provider/provider";
import { escapeText } from "@/server/services/reading/escapeText";
import { splitSentences } from "@/server/services/reading/sentences";
import type { CannedTexts } from "./texts";

const PASSAGE = /<passage id="(\d+)" label="[^"]*">(.*?)<\/passage>/gs;
/** Shorter sentences are mostly headings and asides, which make poor quotes. */
const QUOTABLE_WORDS = 6;

const segmenter = new Intl.Segmenter(undefined, { granularity: "word" });
const wordsOf = (text: string) => [...segmenter.segment(text)].filter(({ isWordLike }) => isWordLike);
const vocabularyOf = (text: string) => new Set(wordsOf(text).map(({ segment }) => segment.toLowerCase()));
const wholeText = ({ system, messages }: Prompt) => [system, ...messages.map(({ text }) => text)].join("\n");

export const questionIn = (prompt: Prompt) => prompt.messages.at(-1)?.text.replace(PASSAGE, "") ?? "";

function passagesIn(prompt: Prompt) {
  return Array.from(wholeText(prompt).matchAll(PASSAGE), ([, id = "", text = ""]) => {
    const all = [...new Set(text.split("\n").flatMap((line) => splitSentences(line, prompt.language)))];
    const quotable = all.filter((sentence) => wordsOf(sentence).length >= QUOTABLE_WORDS);
    return { id, sentences: quotable.length ? quotable : all };
  });
}

/** Repeats and cites the sentence that shares the rarest words with the question. Null without passages. */
export function answerFromPassages(prompt: Prompt, texts: CannedTexts): string | null {
  const candidates = passagesIn(prompt).flatMap(({ id, sentences }) =>
    sentences.map((sentence) => ({ id, sentence, words: vocabularyOf(sentence), score: 0 })),
  );
  for (const word of vocabularyOf(questionIn(prompt))) {
    const holders = candidates.filter(({ words }) => words.has(word));
    for (const holder of holders) holder.score += word.length / holders.length;
  }
  const [best] = candidates.sort((a, b) => b.score - a.score);
  if (!best) return null;
  return `${texts.fromMaterial} ${escapeText(best.sentence)} <cite passage="${best.id}">${best.sentence}</cite>`.trim();
}

/** Cards that give the first half of a sentence and ask for the whole, spread over each passage. */
export function cardsFromPassages(prompt: Prompt, texts: CannedTexts): string {
  const asked = questionIn(prompt);
  const entries = passagesIn(prompt).flatMap(({ id, sentences }) => {
    const wanted = Math.min(
      sentences.length,
      Number(new RegExp(`passage ${id}: (\\d+)`).exec(asked)?.[1] ?? 1),
    );
    if (!wanted) return `<skip passage="${id}"/>`;
    return Array.from({ length: wanted }, (_, index) => {
      const sentence = sentences[Math.floor(((index + 0.5) * sentences.length) / wanted)] ?? "";
      const words = wordsOf(sentence);
      const opening = sentence.slice(0, words[Math.ceil(words.length / 2)]?.index).trim();
      return `<card passage="${id}">
<question>${texts.cardQuestion} ${escapeText(opening)}…</question>
<answer>${escapeText(sentence)}</answer>
<quote>${sentence}</quote>
</card>`;
    });
  });
  return entries.join("\n");
}
