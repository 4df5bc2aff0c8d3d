import { LIMITS } from "@/contract/limits";
import type { Citation } from "@/utils/records/grounding";
import { isCitedBy } from "./citations";
import { fitting, spread, type Excerpt } from "./excerpts";
import { termsOf } from "./terms";

/** The relay takes this much with one question. */
const BUDGET = { chars: LIMITS.materialChars, count: 1000 };

/** Each term is one pass over all the material, while the student waits. */
const QUESTION_TERMS = 24;
const THREAD_TERMS = 10;
/** An answer opens with its subject. */
const OPENING_CHARS = 200;
/** An explanation often runs on past the excerpt that names its subject. */
const NEIGHBOUR_SHARE = 0.3;
/** For every excerpt about what was said before, this many are about the new question. */
const QUESTION_TURNS = 3;

interface Message {
  text: string;
  grounding?: { citations: Citation[] };
}

/** The excerpts that hold any of the terms, or stand beside one that does. Rare terms count the most. */
function ranked(all: readonly Excerpt[], terms: string[]): Excerpt[] {
  const scored = all.map((excerpt) => ({ excerpt, folded: excerpt.folded, score: 0 }));
  for (const term of terms) {
    const holders = scored.filter(({ folded }) => folded.includes(term));
    const weight = Math.log(all.length / holders.length) ** 2;
    for (const holder of holders) holder.score += weight;
  }
  const near = (index: number) => Math.max(scored[index - 1]?.score ?? 0, scored[index + 1]?.score ?? 0);
  const found = scored
    .map(({ excerpt, score }, index) => ({ excerpt, score: score + NEIGHBOUR_SHARE * near(index) }))
    .filter(({ score }) => score > 0);
  return spread(found)
    .sort((a, b) => b.score - a.score)
    .map(({ excerpt }) => excerpt);
}

/**
 * What to send with the last of these messages: everything if it fits, and otherwise the best excerpts. Some are
 * chosen by the turn before, because "tell me more" names no subject. An even spread fills any room that is left.
 */
export function pickExcerpts(all: readonly Excerpt[], messages: readonly Message[]): Excerpt[] {
  const whole = fitting(all, all, BUDGET);
  if (whole.length === all.length) return whole;

  const before = messages.slice(-3, -1);
  const citations = before.flatMap(({ grounding }) => grounding?.citations ?? []);
  const cited = all.filter((excerpt) => citations.some((citation) => isCitedBy(excerpt, citation)));
  const openings = before.map(({ text }) => text.slice(0, OPENING_CHARS)).join("\n");
  const thread = ranked(all, termsOf(openings, THREAD_TERMS));
  const asked = ranked(all, termsOf(messages[messages.length - 1]?.text ?? "", QUESTION_TERMS));
  const mixed = thread.flatMap((excerpt, turn) => [
    ...asked.slice(turn * QUESTION_TURNS, (turn + 1) * QUESTION_TURNS),
    excerpt,
  ]);
  return fitting(all, cited.concat(mixed, asked, spread(all)), BUDGET);
}
