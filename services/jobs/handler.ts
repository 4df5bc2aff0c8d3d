import type { Block } from "@/contract/blocks";
import type { Progress, StreamEvent } from "@/contract/events";
import type { Warning } from "@/contract/results";
import type { RequestOf, ResultOf, RouteName } from "@/contract/routes";
import type { Change } from "@/services/library/library";
import type { ItemRef, Kind } from "@/utils/records/items";
import type { Job, SavedText } from "@/utils/records/shared";

/** What a running job has received so far. A pending job without one is waiting its turn, or for a connection. */
export interface Live {
  blocks: Block[];
  warnings: Warning[];
  language: string;
  /** In a document, the page that the blocks and warnings belong to. */
  page?: number;
  /** From 0 to 1. */
  uploaded: number;
  progress?: Progress;
}

export const liveKey = (item: { id: string }, { type, subject, since }: Job) =>
  [item.id, type, subject, since].join("/");

/** One try at a job. */
interface Attempt<K extends Kind> {
  ref: ItemRef<K>;
  subject: string;
  /** The answer language when the attempt began. */
  language: string;
  /** Calls the relay, and shows what arrives. */
  call<Name extends RouteName>(
    name: Name,
    request: RequestOf<Name>,
    options?: { file?: string; onEvent?(event: StreamEvent): void },
  ): Promise<ResultOf<Name>>;
}

/** What is particular to one type of job. Waiting, time-outs, failing, cancelling and resuming are the queue's. */
export interface JobHandler<K extends Kind = Kind> {
  /** How many jobs of this type may run at once. */
  atOnce: number;
  /** Resolves with the change that stores the result. It is saved in the same write that ends the job. */
  run(attempt: Attempt<K>): Promise<Change<K>>;
  /** The change that goes with a failure. `partial` is the text that had arrived, marked as truncated. */
  keep?(subject: string, partial: SavedText | null): Change<K>;
}

/** Lets handlers of different kinds share a table. The queue hands each only items that hold its type of job. */
export const defineJob = <K extends Kind>(handler: JobHandler<K>) => handler as unknown as JobHandler;
