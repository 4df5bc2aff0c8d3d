import { toByteArray } from "base64-js";
import { prose } from "@/dev/bench/prose";
import type { SavedText } from "@/utils/records/shared";

/** One grey pixel as a PNG, and a moment of silence as a WAV. */
export const PICTURE = toByteArray(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABBAAAAAD/jnZUAAAACklEQVQI12O4AAAA0gDRcVcW9QAAAABJRU5ErkJggg==",
);
export const SOUND = toByteArray(
  "UklGRjQAAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YRAAAACAgICAgICAgICAgICAgICA",
);

export const times = <Value>(length: number, make: (index: number) => Value) =>
  Array.from({ length }, (_, index) => make(index));

/** Numbers, ids and text that follow from a seed. */
export class Sampler {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x85ebca6b);
  }

  below(limit: number): number {
    this.state = (Math.imul(this.state, 22695477) + 1) >>> 0;
    return Math.floor((this.state / 2 ** 32) * limit);
  }

  id(): string {
    return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => this.below(16).toString(16));
  }

  text(tokens: number): SavedText {
    const blocks = prose(tokens, this.below(2 ** 31))
      .split("\n\n")
      .map((paragraph) => ({
        type: "paragraph" as const,
        sentences: paragraph.split(/(?<=\.) /).map((text) => ({ text })),
      }));
    return { blocks, language: "en" };
  }
}
