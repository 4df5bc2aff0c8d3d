/** Waits for housekeeping, or for a comfort that a phone may refuse. If it fails, what the student was told stays true. */
export const tidy = (work: Promise<unknown>): Promise<unknown> => Promise.allSettled([work]);
