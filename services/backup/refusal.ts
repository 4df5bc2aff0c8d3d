/** Each has a sentence under `backup.refused`. */
type Reason = "foreign" | "cutOff" | "altered" | "newer" | "unsafe" | "packing" | "several" | "noSpace";

/** Why a backup was not made or restored. */
export class Refusal extends Error {
  constructor(
    readonly reason: Reason,
    /** For `noSpace`: how much more is needed. */
    readonly bytes = 0,
  ) {
    super(reason);
  }
}
