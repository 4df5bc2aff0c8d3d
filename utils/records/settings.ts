import { z } from "zod";
import { READING_SPEEDS } from "@/constants/speech";
import { LANGUAGES } from "@/contract/languages";
import { idSchema } from "./shared";

export const settingsSchema = z.object({
  readingSpeed: z.enum(READING_SPEEDS),
  autoRead: z.boolean(),
  appLanguage: z.enum(LANGUAGES),
  /** Null is "Same as the app". */
  answerLanguage: z.enum(LANGUAGES).nullable(),
  tutorialSeen: z.boolean(),
  installId: idSchema,
  /** The id of the chosen voice, by app language. */
  voices: z.record(z.string(), z.string()),
  appearance: z.enum(["system", "light", "dark"]),
  /** On top of the system's own setting. */
  highContrast: z.boolean(),
  readingScale: z.number().min(1).max(3),
  minuteAnnouncement: z.boolean(),
  /** The course that the lists show, and that new items join. */
  courseId: idSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The first run's settings that are the same on every phone. */
export const USUAL_SETTINGS = {
  readingSpeed: "normal",
  answerLanguage: null,
  tutorialSeen: false,
  voices: {},
  appearance: "system",
  highContrast: false,
  readingScale: 1,
  minuteAnnouncement: true,
  courseId: null,
} satisfies Partial<Settings>;

export const answerLanguageOf = (settings: Settings) => settings.answerLanguage ?? settings.appLanguage;
