import { writeFile } from "node:fs/promises";
import path from "node:path";
import { fakeWork, scriptedProvider } from "@/test/server/support/work";

/** An admitted request with its upload on disk. `meter.charged` is what it has cost an install that had `left`. */
export async function upload(
  bytes,
  { reply = "A page." as Parameters<typeof scriptedProvider>[0], left = 200, ...overrides } = {},
) {
  const provider = scriptedProvider(reply);
  const meter = {
    charged: 1,
    charge: async (keep) => left - meter.charged > keep && ++meter.charged > 0,
    keep() {},
    refund: async () => void meter.charged--,
    chargeAudio: () => Promise.reject(new Error("There is no audio here")),
  };
  const work = fakeWork({ provider, meter, ...overrides });
  const file = path.join(await work.scratchFolder(), "upload");
  await writeFile(file, bytes);
  return { work, file, meter, prompts: provider.prompts };
}

export const refusal = (code, reason?) => (error) =>
  error.body?.error === code && error.body.reason === reason;
