/** In the order of their buttons. The two that lead onward are neighbours, one swipe apart. */
export const MOVES = ["up", "back", "forward", "down"] as const;
export type Move = (typeof MOVES)[number];
