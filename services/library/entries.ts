import { KINDS, type ItemRecord, type ItemRef, type Kind } from "@/utils/records/items";
import { isPending } from "@/utils/records/jobs";

/**
 * What a record's storage key says about it. The keys are the library's index: one call lists them at launch, no
 * record is read to sort or filter, and there is no separate index that a kill could leave out of step.
 */
export interface Entry<K extends Kind = Kind> extends ItemRef<K> {
  key: string;
  revision: number;
  /** Lists show the highest first. */
  order: number;
  courseId: string | null;
  /** It has a job to run, or a recording that was never stopped. */
  unfinished: boolean;
  /** When its next quiz card is due. */
  due: number | null;
}

const PREFIX = "item";

export function keyOf(entry: Omit<Entry, "key">): string {
  const { kind, id, revision, order, courseId, unfinished, due } = entry;
  return [PREFIX, kind, id, revision, order, courseId, unfinished ? "!" : "", due].join("|");
}

export function entryOf(record: ItemRecord): Entry {
  const entry = {
    kind: record.kind,
    id: record.id,
    revision: record.revision,
    order: Date.parse(record.kind === "conversation" ? record.updatedAt : record.createdAt),
    courseId: record.courseId,
    unfinished: record.jobs.some(isPending) || (record.kind === "recording" && record.status === "recording"),
    due: record.deck && Date.parse(record.deck.nextDue),
  };
  return { ...entry, key: keyOf(entry) };
}

export function parseKey(key: string): Entry | undefined {
  const [prefix, kindName, id, revision, order, courseId, unfinished, due] = key.split("|");
  const kind = KINDS.find((name) => name === kindName);
  if (prefix !== PREFIX || !kind || !id) return undefined;
  return {
    key,
    kind,
    id,
    revision: Number(revision),
    order: Number(order),
    courseId: courseId || null,
    unfinished: Boolean(unfinished),
    due: due ? Number(due) : null,
  };
}
