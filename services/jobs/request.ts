import type { Core } from "@/services/core";
import type { ItemRef } from "@/utils/records/items";
import { addJob, findJob, isPending } from "@/utils/records/jobs";
import type { Job } from "@/utils/records/shared";
import { liveKey } from "./handler";

/** Asks for a job, or for it again. One that is already on its way is left to go on, so a double tap costs once. */
export const requestJob = ({ library, jobs }: Core, ref: ItemRef, type: Job["type"], subject = "") =>
  library.update(ref, (item) => {
    const job = findJob(item, type, subject);
    if (!job || !isPending(job) || jobs.unsaved.getState()[liveKey(item, job)]) addJob(item, type, subject);
  });
