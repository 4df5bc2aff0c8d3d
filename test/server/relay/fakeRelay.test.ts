import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { after, afterEach, before, describe, it } from "node:test";
import { HEADERS, ROUTES } from "@/contract/routes";
import { startFakeRelay } from "@/dev/fakeRelay";
import { ownDatabase } from "@/dev/relay/ownDatabase";
import { loopbackEnv } from "@/dev/relay/relayProcess";
import { ANSWER, startAiServer } from "@/test/server/support/aiServer";
import { post } from "@/test/server/support/relayClient";

describe("the dev relay", () => {
  let relay;
  const order = (fault) =>
    fetch(`${relay.url}/dev/fault`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(fault),
    });
  const statusOf = async (route, ask) => (await post(relay.url, route, ask)).status;

  before(async () => {
    relay = await startFakeRelay({ site: "docs" });
  });
  afterEach(() => order({ fault: "none" }));
  after(() => relay.close());

  it("answers and counts with no settings, and lets a browser read the count", async () => {
    const installId = randomUUID();
    await post(relay.url, "summarize", { installId, fields: { text: "" } });
    const { status, left, headers } = await post(relay.url, "summarize", { installId });
    assert.deepEqual([status, left, headers.get("access-control-allow-origin")], [200, 199, "*"]);
    assert.equal(
      headers.get("access-control-expose-headers"),
      "X-Requests-Left,X-Requests-Reset,Retry-After",
    );
  });

  it("serves a site without the relay's content policy", async () => {
    const page = await fetch(`${relay.url}/relay.md`, { method: "HEAD" });
    assert.deepEqual([page.status, page.headers.get("content-security-policy")], [200, null]);
  });

  it("fails as it is told to", async () => {
    for (const [fault, status, error] of [
      ["rate_limit", 429, "rate_limit"],
      ["error", 500, undefined],
      ["refusal", 422, "refused"],
      ["busy", 503, "busy"],
    ]) {
      await order({ fault });
      const answer = await post(relay.url, "describe");
      assert.deepEqual([answer.status, answer.body?.error], [status, error]);
    }
    assert.equal((await order({ fault: "melt" })).status, 400);
  });

  it("keeps a fault to its route, install and number of times", async () => {
    const installId = randomUUID();
    await order({ fault: "error", route: "readDocument", installId, times: 1 });
    assert.equal(await statusOf("readDocument"), 200);
    assert.equal(await statusOf("chat", { installId, fields: { messages: [] } }), 400);
    assert.equal(await statusOf("readDocument", { installId }), 500);
    assert.equal(await statusOf("readDocument", { installId }), 200);
  });

  it("holds a request back, and then serves it", async () => {
    await order({ fault: "delay", delayMs: 60_000 });
    await assert.rejects(statusOf("readDocument", { signal: AbortSignal.timeout(300) }), {
      name: "TimeoutError",
    });
    await order({ fault: "delay", delayMs: 20 });
    assert.equal(await statusOf("readDocument"), 200);
  });

  it("drops a stream after its first chunks", async () => {
    await order({ fault: "drop" });
    // Not by fetch, which may throw away what came just before the break.
    const headers = { "Content-Type": "application/json", [HEADERS.installId]: randomUUID() };
    const req = request(relay.url + ROUTES.chat.path, { method: "POST", headers });
    const [res] = await once(
      req.end(JSON.stringify({ messages: [{ role: "user", text: "Hi" }] })),
      "response",
    );
    let received = "";
    await once(
      res.on("data", (text) => (received += text)),
      "error",
    );
    assert.match(received, /^data: /);
    assert.doesNotMatch(received, /event: done/);
    await assert.rejects(statusOf("readDocument"));
  });

  it("uses the real provider and PostgreSQL when they are named, and says when ffmpeg is missing", async (t) => {
    const [ai, database] = await Promise.all([startAiServer(), ownDatabase()]);
    const warn = t.mock.method(console, "warn", () => undefined);
    const usualPath = process.env.PATH;
    process.env.PATH = __dirname;
    const real = await startFakeRelay({ env: loopbackEnv(ai.url, database.url) });
    process.env.PATH = usualPath;
    t.after(() => real.close().then(ai.close).then(database.drop));

    assert.equal((await post(real.url, "chat")).body.text, ANSWER);
    assert.equal((await database.query("SELECT * FROM daily_counts")).length, 3);
    assert.match(warn.mock.calls[0].arguments[0], /ffmpeg/);
    assert.match((await post(real.url, "transcribe")).body.message, /ffmpeg/);
  });
});
