import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { connect } from "node:net";
import { describe, it } from "node:test";
import { LIMITS } from "@/contract/limits";
import { HEADERS } from "@/contract/routes";
import { ANSWER, says, write } from "@/test/server/support/aiServer";
import { beginUpload, pagePhoto } from "@/test/server/support/relayClient";
import { relayRig, until } from "@/test/server/support/relayRig";
import { startTcpProxy } from "@/test/server/support/tcpProxy";

const from = (address) => ({ headers: { "X-Forwarded-For": address } });

function assertBusy({ status, headers, body }) {
  assert.deepEqual([status, body.error], [503, "busy"]);
  assert.ok(body.retryAfter > 0);
  assert.equal(headers.get("retry-after"), String(body.retryAfter));
}

describe("limits", () => {
  const rig = relayRig();
  const installId = randomUUID();

  it("lets an install's 200th request through and not its 201st, in either letter case", async () => {
    const relay = await rig.start();
    assert.equal((await relay.post("chat", { installId })).left, 199);
    await rig.setUsed(199);
    const last = await relay.post("chat", { installId });
    const over = await relay.post("chat", { installId: installId.toUpperCase() });
    assert.deepEqual([last.status, last.left], [200, 0]);
    assert.deepEqual([over.status, over.body, over.left], [429, { error: "rate_limit" }, 0]);
    assert.ok(new Date(over.headers.get(HEADERS.resetsAt)) > new Date());
    assert.equal(await rig.used("requests"), 2);
    assert.equal((await relay.post("chat")).status, 200);
  });

  it("starts each day afresh, and removes rows older than yesterday", async () => {
    const relay = await rig.start();
    await relay.post("chat", { installId });
    await rig.setUsed(200);
    await rig.database.query("UPDATE daily_counts SET day = day - 2");
    assert.equal((await relay.post("chat", { installId })).left, 199);
    await rig.start();
    assert.equal(await rig.used("install"), 1);
  });

  it("limits an address, and ignores X-Forwarded-For unless a proxy is trusted", async () => {
    const relay = await rig.start({ ADDRESS_DAILY_REQUESTS: "1" });
    assert.equal((await relay.post("chat", from("192.0.2.1"))).status, 200);
    const over = await relay.post("chat", from("192.0.2.2"));
    assertBusy(over);
    assert.equal(over.left, 200);
  });

  it("tells networks apart behind a trusted proxy", async () => {
    const relay = await rig.start({ ADDRESS_DAILY_REQUESTS: "1", TRUSTED_PROXIES: "1" });
    for (const [address, status] of [
      ["192.0.2.1", 200],
      ["192.0.2.2", 200],
      ["192.0.2.9, 192.0.2.1", 503],
      ["::ffff:192.0.2.2", 503],
      ["2001:db8:0:1::1", 200],
      ["2001:db8:0:1::2", 503],
      ["2001:db8:0:2::1", 200],
    ]) {
      assert.equal((await relay.post("chat", from(address))).status, status, address);
    }
  });

  it("keeps the relay's own ceiling exactly", async () => {
    const relay = await rig.start({ RELAY_DAILY_REQUESTS: "5" });
    const answers = await Promise.all(Array.from({ length: 20 }, () => relay.post("chat")));
    const refused = answers.filter(({ status }) => status !== 200);
    refused.forEach(assertBusy);
    assert.deepEqual([refused.length, rig.ai.calls.length, await rig.used("install")], [15, 5, 5]);
  });

  it("keeps a ceiling on audio minutes", async () => {
    const relay = await rig.start({ RELAY_DAILY_AUDIO_MINUTES: "1" });
    assert.equal((await relay.post("transcribe")).status, 200);
    await rig.database.query("UPDATE daily_counts SET used = 59 WHERE key = 'audio-seconds'");
    const over = await relay.post("transcribe");
    assertBusy(over);
    assert.deepEqual([over.left, rig.ai.calls.length], [200, 1]);
  });

  it("refuses a bad install id, a spent install and an oversize body without reading the upload", async () => {
    const relay = await rig.start();
    await relay.post("chat", { installId });
    await rig.setUsed(200);
    for (const [headers, status] of [
      [{ [HEADERS.installId]: "" }, 400],
      [{ [HEADERS.installId]: "not-a-uuid" }, 400],
      [{ [HEADERS.installId]: installId }, 429],
      [{ "Content-Length": 2 * LIMITS.audioBytes }, 413],
    ]) {
      const { req, answer } = beginUpload(relay.url, "transcribe", { ...headers, Expect: "100-continue" });
      req.on("continue", () => assert.fail("The client was told to upload"));
      assert.equal((await answer).statusCode, status);
      assert.deepEqual(rig.scratchFiles(), []);
      req.destroy();
    }
    const admitted = beginUpload(relay.url, "transcribe", { Expect: "100-continue" });
    await once(admitted.req, "continue");
    admitted.req.destroy();
  });

  it("refuses a file that is one byte too large, also when no length was declared", async () => {
    const relay = await rig.start();
    const { req, answer } = beginUpload(relay.url, "describe", {}, "x".repeat(LIMITS.imageBytes + 1));
    req.end("\r\n--b--\r\n");
    assert.equal((await answer).statusCode, 413);
    req.destroy();
    const largest = Buffer.concat([await pagePhoto()], LIMITS.imageBytes);
    assert.equal((await relay.post("describe", { file: largest })).status, 200);
  });

  it("refuses a body of unknown length as soon as it is too large", async () => {
    const relay = await rig.start();
    const { req, answer } = beginUpload(relay.url, "describe", {}, "x".repeat(LIMITS.imageBytes + 64 * 1024));
    assert.equal((await answer).statusCode, 413);
    assert.deepEqual(rig.scratchFiles(), []);
    req.destroy();
  });

  it("frees the place of every request on a connection that breaks", async () => {
    const relay = await rig.start({ MAX_IN_FLIGHT: "2" });
    const body = JSON.stringify({ messages: [{ role: "user", text: "Hello" }] });
    const head = `POST /v1/chat HTTP/1.1\r\nHost: relay\r\n${HEADERS.installId}: ${installId}\r\n`;
    const socket = connect(Number(new URL(relay.url).port), "127.0.0.1");
    rig.ai.writer = (res) => write(res);
    socket.write(
      `${head}Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`.repeat(2),
    );
    await until(() => rig.ai.calls.length === 2);
    socket.destroy();
    await until(() => rig.ai.calls.every((call) => call.socket.destroyed));

    const answers = [relay.post("chat"), relay.post("chat")];
    await until(() => rig.ai.calls.length === 4);
    for (const { res } of rig.ai.calls.slice(2)) says(ANSWER)(res);
    for (const answer of answers) assert.equal((await answer).body.text, ANSWER);
  });

  it("refuses a picture whose header claims an absurd size", async () => {
    const relay = await rig.start();
    const file = await pagePhoto();
    const frame = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(60_000, frame + 5);
    file.writeUInt16BE(60_000, frame + 7);
    const { status, left } = await relay.post("describe", { file });
    assert.deepEqual([status, left, rig.ai.calls.length], [413, 200, 0]);
  });

  for (const [setting, route] of [
    ["MAX_IN_FLIGHT", "chat"],
    ["MAX_FILES_IN_FLIGHT", "transcribe"],
  ]) {
    it(`answers busy past ${setting}, until a place is free`, async () => {
      const relay = await rig.start({ [setting]: "1" });
      const { req } = beginUpload(relay.url, "transcribe");
      await until(() => rig.scratchFiles().length);
      assertBusy(await relay.post(route));
      assert.equal(await rig.used("install"), 1);
      req.destroy();
      await until(() => relay.logged.some(({ error }) => error === "client_left"));
      assert.equal((await relay.post(route)).status, 200);
    });

    it(`keeps a quarter of ${setting} from one network's slow uploads`, async () => {
      const relay = await rig.start({ [setting]: "4", TRUSTED_PROXIES: "1" });
      const campus = from("192.0.2.1");
      const uploads = [1, 2, 3].map(() => beginUpload(relay.url, "transcribe", campus.headers));
      await until(() => readdirSync(rig.scratch).length === 3);
      assertBusy(await relay.post(route, campus));
      assert.equal((await relay.post(route, from("192.0.2.2"))).status, 200);
      for (const { req } of uploads) req.destroy();
      await until(rig.scratchIsEmpty);
      assert.equal((await relay.post(route, campus)).status, 200);
    });
  }

  it("lets one network fill every place with requests that have arrived", async () => {
    const relay = await rig.start({ MAX_IN_FLIGHT: "4" });
    const open = [];
    while (open.length < 4) open.push({ answer: relay.post("chat"), call: await rig.ai.holdNextCall() });
    for (const { answer, call } of open) {
      says(ANSWER)(call.res);
      assert.equal((await answer).body.text, ANSWER);
    }
  });

  it("answers busy and calls no provider while PostgreSQL is down, then recovers", async (t) => {
    const proxy = await startTcpProxy(rig.database.url);
    t.after(proxy.close);
    const relay = await rig.start({ DATABASE_URL: proxy.url });
    const health = async () => (await fetch(`${relay.url}/health`)).status;
    const open = relay.post("chat");
    const { res } = await rig.ai.holdNextCall();

    proxy.cut();
    assertBusy(await relay.post("chat"));
    assert.deepEqual([await health(), rig.ai.calls.length], [503, 1]);
    says(ANSWER)(res);
    assert.equal((await open).body.text, ANSWER);

    proxy.mend();
    assert.deepEqual([await health(), (await relay.post("chat")).status], [200, 200]);
  });
});
