/** Waits for housekeeping. If that fails, space is wasted for a while, but what the student was told stays true. */
export const tidy = (work: Promise<unknown>): Promise<unknown> => Promise.allSettled([work]);
