import type { Job } from "./shared";

interface HasJobs {
  revision: number;
  jobs: Job[];
}

export const findJob = (item: Pick<HasJobs, "jobs">, type: Job["type"], subject = "") =>
  item.jobs.find((job) => job.type === type && job.subject === subject);

/** Once the item is saved, the queue cancels the job if it is running. */
export function dropJob(item: HasJobs, type: Job["type"], subject = ""): void {
  const job = findJob(item, type, subject);
  item.jobs = item.jobs.filter((other) => other !== job);
}

/** Once the item is saved, the queue runs the job. Asking again is Retry, and replaces an attempt in flight. */
export function addJob(item: HasJobs, type: Job["type"], subject = ""): void {
  dropJob(item, type, subject);
  item.jobs.push({ type, subject, since: item.revision });
}

export const isPending = (job: Job | undefined) => job !== undefined && !job.failure;
