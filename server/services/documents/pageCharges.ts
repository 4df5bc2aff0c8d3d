import { LIMITS } from "@/contract/limits";
import type { Work } from "@/server/services/work";

/** Charges pages in order, however their preparation overlaps, and stops for good at the first refusal. */
export class PageCharges {
  /** The install has reached its reserve. */
  paused = false;
  /** The relay could not count a request, and so can count none of the later ones. */
  private failure: unknown;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly work: Pick<Work, "meter" | "signal">) {}

  /** The prepared page once it is paid for, or null if reading has paused. */
  async admit<Page extends { usesModel: boolean }>(prepare: () => Promise<Page>): Promise<Page | null> {
    if (!this.isOpen()) return null;
    const earlier = this.turn;
    const admitted = prepare().then(async (page) => {
      await earlier;
      if (this.isOpen() && page.usesModel) await this.charge();
      return this.isOpen() ? page : null;
    });
    // It holds no result, or every page's pictures would stay in memory to the end.
    this.turn = Promise.allSettled([earlier, admitted]).then(() => undefined);
    return admitted;
  }

  private isOpen(): boolean {
    this.work.signal.throwIfAborted();
    if (this.failure) throw this.failure;
    return !this.paused;
  }

  private async charge(): Promise<void> {
    try {
      this.paused = !(await this.work.meter.charge(LIMITS.reservedRequests));
    } catch (error) {
      this.failure = error;
    }
  }
}
