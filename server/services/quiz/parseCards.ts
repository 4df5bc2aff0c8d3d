import type { QuizRequest } from "@/contract/requests";
import type { Quote } from "@/contract/results";

/** A card as the model wrote it, in Markdown. */
interface WrittenCard {
  question: string;
  answer: string;
  quote: Quote;
}

const ENTRY = /(?=<(?:card|skip)\b)/;
const HEAD = /^<(card|skip)\s+passage\s*=\s*["']?(\d+)/;

function field(entry: string, name: string): string {
  const start = entry.indexOf(`<${name}>`);
  const end = entry.indexOf(`</${name}>`, start);
  return start < 0 || end < 0 ? "" : entry.slice(start + `<${name}>`.length, end).trim();
}

/**
 * The cards in a reply, in the passages' order and no more than were asked for. Null if a card is broken, or if a
 * passage was passed over without a word.
 */
export function parseCards(reply: string, passages: QuizRequest["passages"]): WrittenCard[] | null {
  const byPassage = new Map<number, WrittenCard[]>();
  for (const entry of reply.split(ENTRY).filter((part) => ENTRY.test(part))) {
    const [, kind, id] = HEAD.exec(entry) ?? [];
    const passage = Number(id);
    if (!passages.some(({ id }) => id === passage)) return null;
    const cards = byPassage.get(passage) ?? [];
    byPassage.set(passage, cards);
    if (kind === "skip") continue;
    const [question, answer, text] = ["question", "answer", "quote"].map((name) => field(entry, name));
    if (!question || !answer || !text) return null;
    cards.push({ question, answer, quote: { passage, text } });
  }
  if (!passages.every(({ id }) => byPassage.has(id))) return null;
  return passages.flatMap(({ id, cards }) => byPassage.get(id)?.splice(0, cards) ?? []);
}
