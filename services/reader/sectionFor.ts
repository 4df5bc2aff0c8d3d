import type { TFunction } from "i18next";
import type { Warning } from "@/contract/results";
import type { JobView } from "@/services/jobs/jobView";
import type { SavedText } from "@/utils/records/shared";
import type { Section } from "@/utils/sections";

/** A file's value, or why there is none. Null is "no such file". */
export type Loaded<Value> = Value | "loading" | "damaged" | null;

const NO_BLOCKS: Section["blocks"] = [];

/** What to show and read of a text: what is arriving if anything is, and otherwise what is stored. */
export function sectionFor(t: TFunction, id: string, stored: Loaded<SavedText>, job: JobView = {}): Section {
  const worded = (warnings: Warning[] = []) =>
    [...new Set(warnings)].map((warning) => t(`warnings.${warning}`));
  const { live, pending, failure } = job;
  if (live && live.blocks.length + live.warnings.length > 0) {
    const { blocks, language } = live;
    return { id, blocks, language, phase: "growing", warnings: worded(live.warnings), notes: [] };
  }
  const text = typeof stored === "string" ? null : stored;
  return {
    id,
    blocks: text?.blocks ?? NO_BLOCKS,
    language: text?.language ?? "en",
    phase: pending ? "awaited" : stored === "loading" ? "loading" : failure ? "failed" : "settled",
    warnings: worded(text?.warnings),
    notes: stored === "damaged" ? [t("errors.damaged")] : text?.truncated ? [t("reader.incomplete")] : [],
  };
}
