export const READING_SPEEDS = ["slow", "normal", "fast", "faster"] as const;
type ReadingSpeed = (typeof READING_SPEEDS)[number];

/** Multipliers on the system's default rate. */
export const SPEECH_RATES: Record<ReadingSpeed, number> = { slow: 0.7, normal: 1.0, fast: 1.3, faster: 1.6 };
