import type { Heard } from "@/server/services/provider/provider";
import { cannedTexts } from "./texts";

const SENTENCE_SECONDS = 5;
/** Even a recording of a moment gets something to read and summarize. */
const FEWEST_SENTENCES = 3;

/** Timed sentences that fill `seconds`. */
export function cannedLecture(seconds: number, language = "en"): Heard {
  const { lectureNotice, lecture } = cannedTexts(language);
  const count = Math.max(FEWEST_SENTENCES, Math.round(seconds / SENTENCE_SECONDS));
  const segments = Array.from({ length: count }, (_, index) => ({
    start: (seconds * index) / count,
    end: (seconds * (index + 1)) / count,
    text: index === 0 ? lectureNotice : (lecture[(index - 1) % lecture.length] ?? ""),
  }));
  return { text: segments.map(({ text }) => text).join(" "), language, segments };
}
