/** A welcome, and then a page for each tab. */
export const TUTORIAL_PAGES = ["welcome", "Vision", "Audio", "Chat", "Settings"] as const;
export type TutorialTopic = (typeof TUTORIAL_PAGES)[number];
