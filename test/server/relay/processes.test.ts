import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { runScript } from "@/dev/relay/relayProcess";
import { productionSchema, readSettings } from "@/server/config/settings";
import { ANSWER, says } from "@/test/server/support/aiServer";
import { ROUTE_NAMES, scannedPdf, send } from "@/test/server/support/relayClient";
import { relayRig, until } from "@/test/server/support/relayRig";
import { startTcpProxy } from "@/test/server/support/tcpProxy";

describe("relay processes", () => {
  const rig = relayRig();

  it("let exactly 200 of 1,000 parallel requests through, over two processes", async () => {
    const relays = await Promise.all([1, 2].map(() => rig.startProcess({ MAX_IN_FLIGHT: "1000" })));
    const installId = randomUUID();
    // As the app does, since a slow machine may keep a request from the database for too long.
    const askUntilHeard = async (relay) => {
      const answer = await relay.post("chat", { installId });
      return answer.body.error === "busy" ? askUntilHeard(relay) : answer;
    };
    const answers = await Promise.all(
      Array.from({ length: 1000 }, (_, index) => askUntilHeard(relays[index % 2])),
    );
    const passed = answers.filter(({ body }) => body.text === ANSWER);
    const refused = answers.filter(({ status }) => status === 429);
    assert.deepEqual([passed.length, refused.length, rig.ai.calls.length], [200, 800, 200]);
    assert.deepEqual(
      passed.map(({ left }) => left).sort((a, b) => a - b),
      [...Array(200).keys()],
    );
  });

  it("outlive students who leave at any step of any route, and keep none of their media", async () => {
    const relay = await rig.startProcess();
    rig.ai.writer = says("So \\(x^2\\) is \\(\\frac{y}{2}\\). ", "And \\(z^3\\) too.");
    const pdf = await scannedPdf(4);
    for (const afterMs of [0, 5, 20, 80, 320]) {
      const leave = (route) =>
        relay.post(route, {
          file: route === "readDocument" ? pdf : undefined,
          signal: AbortSignal.timeout(afterMs),
        });
      await Promise.allSettled(ROUTE_NAMES.map(leave));
    }
    // The first event comes as a worker starts on the first page.
    await (await send(relay.url, "readDocument", { file: pdf, stream: true })).body.cancel();
    assert.equal((await relay.post("readDocument")).status, 200);
    assert.deepEqual([await relay.stop(), rig.scratchFiles()], [0, []]);
    assert.doesNotMatch(relay.output(), /crashed|unexpected/);
  });

  it("migrate once when several start together", async () => {
    await Promise.all(Array.from({ length: 6 }, () => rig.start()));
    assert.deepEqual(await rig.database.query("SELECT version FROM relay_migrations"), [{ version: 1 }]);
  });

  it("finish open requests on SIGTERM, take no new ones, and exit", async () => {
    const relay = await rig.startProcess();
    const open = relay.post("describe", { stream: true });
    const { res } = await rig.ai.holdNextCall();
    relay.stop();
    await until(() => relay.output().includes("finishing"));
    const exited = relay.stop();
    await assert.rejects(relay.post("chat"));
    says(ANSWER)(res);
    assert.deepEqual([(await open).body.text, await exited, rig.scratchFiles()], [ANSWER, 0, []]);
  });

  it("cut what is still open when the grace ends, and give it back", async () => {
    const relay = await rig.start({ SHUTDOWN_GRACE_MS: "1" });
    const open = relay.post("describe");
    await rig.ai.holdNextCall();
    await relay.close();
    assert.deepEqual([(await open).body.error, await rig.used(""), rig.scratchFiles()], ["busy", 0, []]);
  });

  it("name every missing or wrong setting, and no value", () => {
    const env = { AI_BASE_URL: " ", TRANSCRIBE_BASE_URL: "secret-value", PORT: "secret-value" };
    assert.throws(
      () => readSettings(productionSchema, env),
      ({ message }) => {
        const named =
          "AI_API_KEY AI_BASE_URL AI_MODEL DATABASE_URL PORT TRANSCRIBE_BASE_URL TRANSCRIBE_MODEL";
        assert.equal(
          message
            .match(/(?<=^ {2})\w+/gm)
            .sort()
            .join(" "),
          named,
        );
        return !message.includes("secret-value");
      },
    );
  });

  it("do not start without PostgreSQL or ffmpeg, and say which", async (t) => {
    const proxy = await startTcpProxy(rig.database.url);
    t.after(proxy.close);
    proxy.cut();
    await assert.rejects(rig.start({ DATABASE_URL: proxy.url }), /PostgreSQL at DATABASE_URL/);
    const relay = runScript("server/index.ts", rig.env({ PATH: rig.scratch }));
    assert.equal(await relay.ended, 1);
    assert.equal(relay.output(), "ffmpeg is not on the PATH. Transcription needs it.\n");
  });
});
