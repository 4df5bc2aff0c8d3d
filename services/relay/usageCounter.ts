import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Usage } from "@/contract/events";
import { LIMITS } from "@/contract/limits";
import type { KeyValueStore } from "@/services/device/storage";
import type { Watched } from "@/services/device/system";
import { deserialize, serialize } from "@/utils/records/format";
import { tidy } from "@/utils/tidy";

const KEY = "usage";

const countSchema = z.object({ date: z.string(), aiRequests: z.int() });
type Count = z.infer<typeof countSchema>;

const NONE: Count = { date: "", aiRequests: 0 };
const utcDay = (time: number) => new Date(time).toISOString().slice(0, 10);

export const requestsLeft = ({ date, aiRequests }: Count) =>
  LIMITS.dailyRequests - (date === utcDay(Date.now()) ? aiRequests : 0);

/** A copy of the relay's count. It only informs: the relay alone refuses a request. */
export interface UsageCounter {
  state: Watched<Count>;
  mirror(usage: Usage): void;
  forget(): void;
}

export async function openUsageCounter(keyValue: KeyValueStore): Promise<UsageCounter> {
  const stored = await keyValue
    .getItem(KEY)
    .then((text) => (text ? deserialize(text, countSchema) : NONE))
    .catch(() => NONE);
  const state = createStore(() => stored);
  return {
    state,
    mirror({ left, resetsAt }) {
      state.setState({ date: utcDay(Date.parse(resetsAt) - 1), aiRequests: LIMITS.dailyRequests - left });
      // The next answer brings the figure again, so a failed write loses nothing.
      void tidy(keyValue.setItem(KEY, serialize(state.getState())));
    },
    forget: () => state.setState(NONE),
  };
}
