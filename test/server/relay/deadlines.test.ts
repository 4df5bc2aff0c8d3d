import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { ANSWER, says, write } from "@/test/server/support/aiServer";
import { beginUpload, ROUTE_NAMES, scannedPdf } from "@/test/server/support/relayClient";
import { relayRig, until } from "@/test/server/support/relayRig";

describe("deadlines and leaving", () => {
  const rig = relayRig();

  it("counts thinking as progress, and tells a streaming client so", async () => {
    const relay = await rig.start({ QUIET_TIMEOUT_MS: "1200", KEEP_ALIVE_MS: "100" });
    rig.ai.writer = async (res) => {
      for (let thought = 0; thought < 50; thought += 1) {
        write(res, { reasoning_content: "Hmm." });
        await sleep(30);
      }
      says(ANSWER)(res);
    };
    const [streamed, plain] = await Promise.all([relay.post("chat"), relay.post("summarize")]);
    assert.deepEqual([streamed.body.text, plain.body.text], [ANSWER, ANSWER]);
    assert.deepEqual(streamed.events[0], { event: "progress", data: { done: 0, total: 1 } });
  });

  it("sends only comments while the provider is silent, then times out and ends the call", async () => {
    const relay = await rig.start({ QUIET_TIMEOUT_MS: "1000", KEEP_ALIVE_MS: "50" });
    const [{ text, events }, call] = await Promise.all([relay.post("chat"), rig.ai.holdNextCall()]);
    assert.match(text, /^: keep-alive\n\n/);
    assert.deepEqual(
      events.map(({ event }) => event),
      ["usage", "error"],
    );
    assert.deepEqual(events[1].data, { error: "timeout" });
    await call.closed;
  });

  it("gives a transcription a fixed time in place of the quiet one", async () => {
    const patient = await rig.start({ QUIET_TIMEOUT_MS: "1" });
    assert.equal((await patient.post("transcribe")).status, 200);
    const hasty = await rig.start({ TRANSCRIBE_TIMEOUT_MS: "1" });
    const { status, left } = await hasty.post("transcribe", { stream: true });
    assert.deepEqual([status, left, rig.scratchFiles()], [504, 200, []]);
  });

  it("drops an upload that stalls, and gives the request back", async () => {
    const relay = await rig.start({ STALLED_CLIENT_MS: "100" });
    assert.equal((await beginUpload(relay.url, "transcribe").answer).code, "ECONNRESET");
    await relay.close();
    assert.deepEqual(
      [await rig.used("install"), rig.scratchFiles(), relay.logged[0].error],
      [0, [], "timeout"],
    );
  });

  it("does not take a client that waits for its answer for a stalled one", async () => {
    const relay = await rig.start({ STALLED_CLIENT_MS: "400" });
    rig.ai.writer = (res) => setTimeout(says(ANSWER), 600, res);
    assert.equal((await relay.post("summarize")).status, 200);
  });

  for (const route of ROUTE_NAMES) {
    it(`ends the provider's call when the student leaves ${route}, and keeps the charge`, async () => {
      const relay = await rig.start();
      const leaving = new AbortController();
      const file = route === "readDocument" ? await scannedPdf(1) : undefined;
      const answer = relay.post(route, { file, signal: leaving.signal });
      const call = await rig.ai.holdNextCall();
      leaving.abort();
      await assert.rejects(answer, { name: "AbortError" });
      await call.closed;
      await until(() => relay.logged.length);
      await relay.close();
      assert.deepEqual(
        relay.logged.map(({ error }) => error),
        ["client_left"],
      );
      assert.deepEqual([await rig.used("install"), rig.ai.calls.length, rig.scratchFiles()], [1, 1, []]);
    });
  }
});
