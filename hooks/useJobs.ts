import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useCondition, useServices } from "@/context/services";
import { liveKey } from "@/services/jobs/handler";
import type { JobView } from "@/services/jobs/jobView";
import type { ItemRecord } from "@/utils/records/items";
import type { Job } from "@/utils/records/shared";
import { useWords } from "./useWords";

/** Looks up an item's jobs, and renders again as they go on. */
export function useJobs({
  id,
  jobs,
}: Pick<ItemRecord, "id" | "jobs">): (type: Job["type"], subject?: string) => JobView {
  const queue = useServices().jobs;
  const lives = useStore(
    queue.live,
    useShallow((all) => jobs.map((job) => all[liveKey({ id }, job)])),
  );
  const unsaved = useStore(queue.unsaved);
  return (type, subject = "") => {
    const index = jobs.findIndex((job) => job.type === type && job.subject === subject);
    const job = jobs[index];
    if (!job) return {};
    const failure = job.failure ?? unsaved[liveKey({ id }, job)];
    return { job, failure, pending: !failure, live: failure ? undefined : lives[index] };
  };
}

/** For an AI button's `unavailable`. */
export function useOfflineReason(): string | undefined {
  const { t } = useWords();
  return useCondition("online") ? undefined : t("errors.offline");
}
