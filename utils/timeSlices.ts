const SLICE_MS = 12;

interface Presence {
  getState(): { foreground: boolean };
  subscribe(listener: () => void): () => void;
}

/** Shares the one thread between long work and the screen: `if (slices.spent()) await slices.rest()`. */
export class TimeSlices {
  private end = Date.now() + SLICE_MS;

  /** Android fires no timer in the background, so work that must go on there gives the app's `presence`. */
  constructor(private readonly presence?: Presence) {}

  spent(): boolean {
    return Date.now() >= this.end;
  }

  async rest(): Promise<void> {
    if (this.presence?.getState().foreground === false) return;
    let unsubscribe: (() => void) | undefined;
    await new Promise<void>((resolve) => {
      unsubscribe = this.presence?.subscribe(resolve);
      setTimeout(resolve, 0);
    });
    unsubscribe?.();
    this.end = Date.now() + SLICE_MS;
  }
}
