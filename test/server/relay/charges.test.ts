import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import sharp from "sharp";
import { LIMITS } from "@/contract/limits";
import { ANSWER, fails, says } from "@/test/server/support/aiServer";
import { scannedPdf, send } from "@/test/server/support/relayClient";
import { relayRig } from "@/test/server/support/relayRig";

describe("charges", () => {
  const rig = relayRig();
  const installId = randomUUID();

  /** What the install, its address and the relay have been charged since the last look. */
  async function charged() {
    const counts = await Promise.all(["install", "address", "requests"].map(rig.used));
    await rig.database.query("DELETE FROM daily_counts");
    return counts;
  }

  it("count a document by the page, and leave the day's last requests", async () => {
    const relay = await rig.start();
    const ask = { installId, file: await scannedPdf(3), stream: true };
    assert.equal((await relay.post("readDocument", ask)).left, 197);
    for (const [spare, paused] of [
      [3, undefined],
      [2, true],
    ]) {
      await rig.setUsed(LIMITS.dailyRequests - LIMITS.reservedRequests - spare);
      const { body, left } = await relay.post("readDocument", ask);
      assert.deepEqual([body.pages.length, body.paused, left], [spare, paused, LIMITS.reservedRequests]);
    }
  });

  it("stay for the pages that were delivered when the rest of a document fails", async () => {
    const relay = await rig.start({ SHUTDOWN_GRACE_MS: "1" });
    rig.ai.writer = (res) => rig.ai.calls.length <= 2 && says(ANSWER)(res);
    const { body } = await send(relay.url, "readDocument", { file: await scannedPdf(3), stream: true });
    let received = "";
    for await (const text of body.pipeThrough(new TextDecoderStream())) {
      received += text;
      if (received.includes('{"done":2,')) void relay.close();
    }
    assert.match(received, /"left":198,.*\n\nevent: error/);
  });

  it("fall on the address alone for work that needs no model", async () => {
    const relay = await rig.start();
    const blank = sharp({ create: { width: 300, height: 400, channels: 3, background: "white" } });
    for (const [name, route, ask] of [
      ["a text file", "readDocument", {}],
      ["a page count", "readDocument", { file: await scannedPdf(1), fields: { maxRequests: 0 } }],
      ["a blank picture", "describe", { file: await blank.jpeg().toBuffer() }],
      ["a file of the wrong kind", "transcribe", { file: Buffer.from("Notes") }],
      ["an invalid request", "chat", { fields: { messages: [] } }],
    ]) {
      await relay.post(route, ask);
      assert.deepEqual(await charged(), [0, 1, 0], name);
    }
  });

  it("fall on the address and the relay for a failure that may be billed, and on nobody for an outage", async () => {
    const relay = await rig.start();
    for (const [name, writer, counts] of [
      ["a refusal", fails(400, { code: "content_filter" }), [0, 1, 1]],
      ["an empty answer", says(""), [0, 1, 1]],
      ["a reply without cards", says(ANSWER), [0, 1, 1]],
      ["a rejected request", fails(400, {}), [0, 1, 0]],
      ["a busy provider", fails(429, {}), [0, 0, 0]],
      ["a failing provider", fails(500, {}), [0, 0, 0]],
    ]) {
      rig.ai.writer = writer;
      await relay.post("quiz");
      assert.deepEqual(await charged(), counts, name);
    }
  });
});
