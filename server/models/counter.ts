/** The most that one install, one address or the whole relay may use in a day. */
export interface Quota {
  key: string;
  cap: number;
}

/** The day's counts, which every process shares. Days are UTC, as YYYY-MM-DD. */
export interface Counter {
  /**
   * Adds `amount` to every quota's count in one step, or to none if that would pass a cap. A negative amount
   * always goes through. Returns the counts from before.
   */
  add(day: string, quotas: readonly Quota[], amount: number): Promise<number[]>;
  forgetBefore(day: string): Promise<void>;
  /** Rejects when the counts cannot be reached. */
  ping(): Promise<void>;
  close(): Promise<void>;
}
