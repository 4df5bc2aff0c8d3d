import { createStore } from "zustand/vanilla";
import type { Core } from "@/services/core";
import { Reader } from "@/services/reader/reader";
import { sectionFor } from "@/services/reader/sectionFor";
import type { Side } from "@/utils/records/cards";
import type { SourceRef } from "@/utils/records/grounding";
import { gradeCard } from "./cardEdits";
import { cardsIn, cardsToPractise, dueCards, type HeldCard } from "./dueCards";

/** A missed card comes back after this many others: late enough to be recalled, and not merely repeated. */
const AGAIN_AFTER = 5;

interface SittingState {
  /** The cards still to be known, the one on show first. Null until they are read. */
  queue: HeldCard[] | null;
  known: number;
  side: Side;
}

/** One review, of an item's cards or of all that are due. Its reader holds the sides that are on show. */
export class Sitting {
  readonly state = createStore<SittingState>(() => ({ queue: null, known: 0, side: "question" }));
  readonly reader: Reader;

  constructor(
    private readonly core: Core,
    private readonly source?: SourceRef,
  ) {
    this.reader = new Reader(core);
  }

  /** Reads the cards. After a visit to another screen, it takes in what was edited or deleted there. */
  async load(): Promise<void> {
    const before = this.state.getState().queue;
    const queue = await (before ? this.reread(before) : this.choose());
    if (this.state.getState().queue !== before) return;
    this.state.setState({ queue });
    if (JSON.stringify(queue[0]?.card) !== JSON.stringify(before?.[0]?.card)) this.turnTo("question");
  }

  showAnswer(): void {
    this.turnTo("answer");
  }

  /** Moves on only once the review is saved. */
  async grade(knew: boolean): Promise<void> {
    const { queue, known } = this.state.getState();
    const [current, ...rest] = queue ?? [];
    if (!current) return;
    await gradeCard(this.core, current.source, current.card.id, knew);
    if (!knew) rest.splice(AGAIN_AFTER, 0, current);
    this.state.setState({ queue: rest, known: known + Number(knew) });
    this.turnTo("question");
  }

  private choose(): Promise<HeldCard[]> {
    const { library } = this.core;
    return this.source ? cardsToPractise(library, this.source) : dueCards(library);
  }

  private async reread(queue: HeldCard[]): Promise<HeldCard[]> {
    const stored = await cardsIn(this.core.library, [...new Set(queue.map(({ source }) => source))]);
    const byId = new Map(stored.map((held) => [held.card.id, held]));
    return queue.flatMap(({ card }) => byId.get(card.id) ?? []);
  }

  private turnTo(side: Side): void {
    const card = this.state.getState().queue?.[0]?.card;
    this.state.setState({ side });
    this.reader.cue(null);
    if (!card) return this.reader.show([]);
    const section = (id: Side) => sectionFor(this.core.t, id, { blocks: card[id], language: card.language });
    const above = side === "answer" ? [section("question")] : [];
    // A side arrives as an answer does, so the same rules choose between the app's voice and the screen reader.
    this.reader.show([...above, { ...section(side), phase: "awaited" }]);
    this.reader.show([...above, section(side)]);
  }
}
