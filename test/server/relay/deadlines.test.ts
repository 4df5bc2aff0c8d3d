import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { ANSWER, says, write } from "@/test/server/support/aiServer";
import { beginUpload, ROUTE_NAMES, scannedPdf } from "@/test/server/support/relayClient";
import { relayRig, until } from "@/test/server/support/relayRig";

describe("deadlines and leaving", () => {
  const rig = relayRig();

  it("counts thinking as progress, says so on a stream, and does not take a waiting client for a stalled one", async () => {
    const relay = await rig.start({
      QUIET_TIMEOUT_MS: "4000",
      STALLED_CLIENT_MS: "4000",
      KEEP_ALIVE_MS: "100",
    });
    rig.ai.writer = async (res) => {
      for (let thought = 0; thought < 45; thought += 1) {
        write(res, { reasoning_content: "Hmm." });
        await sleep(100);
      }
      says(ANSWER)(res);
    };
    const [streamed, plain] = await Promise.all([relay.post("chat"), relay.post("summarize")]);
    assert.deepEqual([streamed.body.text, plain.body.text], [ANSWER, ANSWER]);
    assert.deepEqual(streamed.events[0], { event: "progress", data: { done: 0, total: 1 } });
  });

  it("sends only comments while the provider is silent, then times out and ends the call", async () => {
    const relay = await rig.start({ QUIET_TIMEOUT_MS: "500", KEEP_ALIVE_MS: "1" });
    rig.ai.writer = (res) => write(res);
    // On a busy machine, the time may be up before the call is made.
    await until(async () => {
      const { text } = await relay.post("chat");
      assert.match(
        text,
        /^(: keep-alive\n\n)+event: usage\n.*\n\nevent: error\ndata: {"error":"timeout"}\n\n$/,
      );
      return rig.ai.calls.length;
    });
    await until(() => rig.ai.calls.every(({ socket }) => socket.destroyed));
  });

  it("gives a transcription a fixed time in place of the quiet one", async () => {
    const patient = await rig.start({ QUIET_TIMEOUT_MS: "1" });
    assert.equal((await patient.post("transcribe")).status, 200);
    const hasty = await rig.start({ TRANSCRIBE_TIMEOUT_MS: "1" });
    const { status, left } = await hasty.post("transcribe", { stream: true });
    assert.deepEqual([status, left, rig.scratchFiles()], [504, 200, []]);
  });

  for (const [name, drip] of [
    ["stalls", ""],
    ["trickles", "x"],
  ]) {
    it(`drops an upload that ${name}, and gives the student the request back`, async (t) => {
      const relay = await rig.start({ STALLED_CLIENT_MS: "200" });
      const { req, answer } = beginUpload(relay.url, "transcribe");
      const dripping = setInterval(() => req.write(drip), 50);
      t.after(() => clearInterval(dripping));
      assert.match((await answer).code, /ECONNRESET|EPIPE/);
      await relay.close();
      assert.deepEqual([rig.scratchFiles(), relay.logged[0].error], [[], "timeout"]);
      assert.deepEqual([await rig.used("address"), await rig.used("")], [1, 1]);
    });
  }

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
