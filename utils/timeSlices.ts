const SLICE_MS = 12;

/** Shares the one thread between long work and the screen: `if (slices.spent()) await slices.rest()`. */
export class TimeSlices {
  private end = Date.now() + SLICE_MS;

  spent(): boolean {
    return Date.now() >= this.end;
  }

  async rest(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.end = Date.now() + SLICE_MS;
  }
}
