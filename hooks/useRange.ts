import { useState } from "react";

export interface Range {
  from: number;
  to: number;
}

/**
 * The stretch of a long list that is rendered. It grows to take in `follow` when that is near, and jumps to it when
 * it is far, so opening a long text costs the same wherever it opens.
 */
export function useRange(first: Range, step: number, follow: number | undefined) {
  const [range, setRange] = useState(first);
  const [followed, setFollowed] = useState<number>();
  if (follow !== followed) {
    setFollowed(follow);
    if (follow !== undefined && (follow < range.from || follow >= range.to)) {
      const near = follow >= range.from - step && follow < range.to + step;
      const next = { from: follow, to: follow + step };
      setRange(near ? { from: Math.min(range.from, next.from), to: Math.max(range.to, next.to) } : next);
    }
  }
  return [range, setRange] as const;
}
