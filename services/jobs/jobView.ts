import type { Failure } from "@/utils/failure";
import type { Job } from "@/utils/records/shared";
import type { Live } from "./handler";

/** A job as a screen sees it. With nothing set, there is no such job. */
export interface JobView {
  job?: Job;
  /** Waiting or running. */
  pending?: boolean;
  live?: Live;
  failure?: Failure;
}
