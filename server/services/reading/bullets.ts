import type { Phrase } from "@/contract/blocks";
import type { Head, Place } from "./drafts";

export type Sentence = Place & { phrase: Phrase };

const PUNCTUATED = /[\p{STerm}…,;:，、；：\p{sc=Thai}]["'”’»)」』）]*$/u;
const INTRODUCES = /[:：]$/;

/**
 * Makes any sentences a flat list of at most `max` items, as they stream. A heading or an introduction joins the
 * item after it, a nested item joins its parent, and whatever is left over joins the last item.
 */
export class BulletFolder {
  private count = 0;
  private number = 0;
  private language?: string;
  private joinsNext = false;
  /** A sentence without an end, which needs one if the next joins its item. */
  private held?: { sentence: Sentence; ending: string };

  constructor(
    private readonly max: number,
    private readonly onSentence: (sentence: Sentence) => void,
  ) {}

  add({ head: written, opens: startsBlock, label, phrase }: Sentence): void {
    const isFirst = this.count === 0;
    const opens = isFirst || (this.count < this.max && !this.joinsNext && isPoint(written, startsBlock));
    this.release(!opens);
    if (opens) {
      this.count += 1;
      this.language = written.language;
    }
    const isHeading = written.type === "heading";
    this.joinsNext = isHeading || (written.type === "paragraph" && INTRODUCES.test(phrase.text));
    const { language } = this;
    const head: Head = { type: "list", ordered: false, depth: 0, ...(language && { language }) };
    const sentence = { head, opens, label: this.keptLabel(written, label), phrase };
    // The first sentence is the one that a student waits for, and a heading's ending is known.
    if (PUNCTUATED.test(phrase.text) || (isFirst && !isHeading)) return this.onSentence(sentence);
    this.held = { sentence, ending: isHeading ? ":" : ";" };
    if (isHeading) this.release(true);
  }

  end(): void {
    this.release(false);
  }

  /** Numbers that only count the items go. Any other may be a date, as in "15. März". */
  private keptLabel(head: Head, label?: string): string | undefined {
    if (!label || head.type !== "list" || head.depth > 0 || parseInt(label) !== this.number + 1) return label;
    this.number += 1;
    return undefined;
  }

  private release(isJoined: boolean): void {
    if (!this.held) return;
    const { sentence, ending } = this.held;
    this.held = undefined;
    const { phrase } = sentence;
    this.onSentence(isJoined ? { ...sentence, phrase: { ...phrase, text: phrase.text + ending } } : sentence);
  }
}

function isPoint(head: Head, startsBlock: boolean): boolean {
  if (head.type === "list") return startsBlock && head.depth === 0;
  return head.type !== "formula" && head.type !== "code";
}
