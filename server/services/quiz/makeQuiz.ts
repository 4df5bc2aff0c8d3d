import { comparable, findQuote } from "@/contract/findQuote";
import type { QuizRequest } from "@/contract/requests";
import type { Quiz, Quote } from "@/contract/results";
import { type Ask, gatherReplies } from "@/server/services/gatherReplies";
import { readMarkdown } from "@/server/services/reading/readMarkdown";
import { RelayError } from "@/server/services/relayError";
import type { Work } from "@/server/services/work";
import { parseCards } from "./parseCards";
import { quizPrompt } from "./prompt";

type Passages = QuizRequest["passages"];

/** Writing is the slow part, so small batches finish a quiz sooner, and cost less to ask for again. */
const BATCH_CARDS = 8;

function inBatches(passages: Passages, maxChars: number): Passages[] {
  const batches: { passages: Passages; cards: number; chars: number }[] = [];
  for (const passage of passages) {
    const open = batches.at(-1);
    if (open && open.cards + passage.cards <= BATCH_CARDS && open.chars + passage.text.length <= maxChars) {
      open.passages.push(passage);
      open.cards += passage.cards;
      open.chars += passage.text.length;
    } else {
      batches.push({ passages: [passage], cards: passage.cards, chars: passage.text.length });
    }
  }
  return batches.map((batch) => batch.passages);
}

/** The phone drops each card whose quote is not in the material, which must never leave half a set. */
function mostlyTrue(cards: { quote: Quote }[], passages: Passages): boolean {
  const texts = new Map(passages.map(({ id, text }) => [id, comparable(text)]));
  const invented = cards.filter(({ quote }) => {
    const text = texts.get(quote.passage);
    return !text || !findQuote(text, comparable(quote.text));
  });
  return invented.length === 0 || 2 * invented.length < cards.length;
}

/** Null if the reply is malformed. */
async function askForCards(ask: Ask, batch: QuizRequest): Promise<Quiz["cards"] | null> {
  const reply = await ask(quizPrompt(batch));
  const written = reply.truncated ? null : parseCards(reply.text, batch.passages);
  if (!written || !mostlyTrue(written, batch.passages)) return null;
  const read = async (markdown: string) => (await readMarkdown(markdown, batch.language)).blocks;
  const cards = await Promise.all(
    written.map(async ({ question, answer, quote }) => ({
      question: await read(question),
      answer: await read(answer),
      quote,
    })),
  );
  return cards.every(({ question, answer }) => question.length > 0 && answer.length > 0) ? cards : null;
}

export async function makeQuiz(work: Work, { passages, language }: QuizRequest): Promise<Quiz> {
  // The operator sizes summary chunks to the model's context, so a batch keeps to the same size.
  const batches = inBatches(passages, work.tuning.SUMMARY_CHUNK_CHARS).map((passages) => ({
    passages,
    language,
  }));
  const sets = await gatherReplies(work, batches, async (batch, ask) => {
    const cards = (await askForCards(ask, batch)) ?? (await askForCards(ask, batch));
    if (!cards) throw new RelayError("provider_failed", { reason: "malformed_reply" });
    return cards;
  });
  return { cards: sets.flat() };
}
