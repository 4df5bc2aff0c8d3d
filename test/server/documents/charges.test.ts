import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { benchPdf } from "@/dev/bench/pages";
import { startFakeRelay } from "@/dev/fakeRelay";

test("pages that were delivered stay charged when the rest of the document times out", async (t) => {
  let calls = 0;
  const provider = {
    async complete(_prompt, onText, signal) {
      if (++calls > 2) await once(signal, "abort").then(() => Promise.reject(signal.reason));
      onText("A page.");
      return { truncated: false };
    },
  };
  const relay = await startFakeRelay({ provider, env: { QUIET_TIMEOUT_MS: "8000", LOG_LEVEL: "error" } });
  t.after(relay.close);
  const body = new FormData();
  body.set("file", new Blob([await benchPdf(3)]));
  const headers = { "X-Install-Id": randomUUID() };
  const response = await fetch(`${relay.url}/v1/documents/read`, { method: "POST", headers, body });
  assert.deepEqual([response.status, response.headers.get("X-Requests-Left")], [504, "198"]);
});
