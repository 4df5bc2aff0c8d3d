import type { Core } from "@/services/core";
import { summarizeJob, transcribeJob } from "./lectureJobs";
import { Recorder } from "./recorder";

export function createLectures(core: Core) {
  const recorder = new Recorder(core);
  return {
    recorder,
    jobs: { transcribe: transcribeJob(core), summarize: summarizeJob(core) },
    recover: () => recorder.recover(),
  };
}
