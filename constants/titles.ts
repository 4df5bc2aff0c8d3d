/** In characters as a reader counts them. */
export const TITLE_LENGTH = 80;
export const CHAT_TITLE_LENGTH = 40;
