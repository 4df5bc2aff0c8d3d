import pLimit from "p-limit";
import { z } from "zod";
import type { KeyValueStore } from "@/services/device/storage";
import { failAs } from "@/utils/failure";
import { deserialize, serialize } from "@/utils/records/format";
import { placeSchema } from "@/utils/sections";

const memoSchema = z.object({
  place: placeSchema.optional(),
  playedSec: z.number().optional(),
  draft: z.string().optional(),
});
type Memo = z.infer<typeof memoSchema>;

/** Holds the draft of a chat that has no message yet. */
export const NEW_CHAT = "new-chat";

export const memoKey = (id: string) => `memo|${id}`;

/** Where the student is in an item, and what they have typed there. These change too often to be in its record. */
export class Memos {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly keyValue: KeyValueStore,
    private readonly exists: (id: string) => boolean,
  ) {}

  get(id: string): Promise<Memo> {
    return this.inTurn(() => this.read(id));
  }

  set(id: string, change: Memo): Promise<void> {
    return this.inTurn(async () => {
      const memo = { ...(await this.read(id)), ...change };
      if (!this.exists(id) && id !== NEW_CHAT) return;
      if (Object.values(memo).some(Boolean)) await this.keyValue.setItem(memoKey(id), serialize(memo));
      else await this.keyValue.multiRemove([memoKey(id)]);
    }).catch(failAs("save_failed"));
  }

  /** A memo that cannot be read counts as none, and does not keep its item from opening. */
  private read(id: string): Promise<Memo> {
    return this.keyValue
      .getItem(memoKey(id))
      .then((text) => (text ? deserialize(text, memoSchema) : {}))
      .catch(() => ({}));
  }
}
