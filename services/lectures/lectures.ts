import type { Core } from "@/services/core";
import type { JobHandler } from "@/services/jobs/handler";

export function createLectures(_core: Core) {
  const jobs: Partial<Record<"transcribe" | "summarize", JobHandler>> = {};
  return { jobs, recover: async () => undefined, abandon: async () => undefined };
}
