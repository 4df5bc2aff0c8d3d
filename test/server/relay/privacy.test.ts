import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, rmSync, statSync, utimesSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { HEADERS } from "@/contract/routes";
import { Scratch, sweepScratch } from "@/server/services/scratch";
import { fails, hears, says } from "@/test/server/support/aiServer";
import { beginUpload } from "@/test/server/support/relayClient";
import { relayRig, until } from "@/test/server/support/relayRig";

const MARKER = "zqxmarker";

describe("privacy", () => {
  const rig = relayRig();
  const installId = randomUUID();

  const markerOnDisk = () =>
    rig.scratchFiles().some((name) => {
      const file = path.join(rig.scratch, name);
      return statSync(file).isFile() && readFileSync(file).includes(MARKER);
    });

  async function halfUpload(relay) {
    const upload = beginUpload(
      relay.url,
      "transcribe",
      { [HEADERS.installId]: installId },
      MARKER.repeat(99),
    );
    await until(markerOnDisk);
    return upload;
  }

  async function sendMarkers(relay) {
    const asks = [
      ["describe", {}],
      ["describe", { file: Buffer.from(MARKER) }],
      ["ask", { fields: { question: MARKER, description: MARKER } }],
      ["ask", { fields: { history: MARKER, [MARKER]: MARKER } }],
      ["transcribe", {}],
      ["transcribe", { file: Buffer.from(MARKER) }],
      ["summarize", { fields: { text: MARKER } }],
      ["chat", { fields: { messages: [{ role: "user", text: MARKER }] } }],
      ["chat", { body: `{${MARKER}`, headers: { "Content-Type": "application/json" } }],
      ["chat", { installId: MARKER, headers: { "User-Agent": MARKER } }],
      ["readDocument", { file: Buffer.from(MARKER) }],
      ["readDocument", { file: Buffer.from(`%PDF-1.7\n${MARKER}`), fields: { password: MARKER } }],
      ["quiz", { fields: { passages: [{ id: 1, label: MARKER, text: MARKER, cards: 1 }] } }],
    ];
    await Promise.all(asks.map(([route, ask]) => relay.post(route, { installId, fileName: MARKER, ...ask })));
    await fetch(`${relay.url}/${MARKER}%zz?${MARKER}`);
    assert.deepEqual(rig.scratchFiles(), []);
  }

  it("leaves no marker in the log, the database or the scratch folder, even after a crash", async () => {
    const relay = await rig.startProcess({ AI_API_KEY: MARKER, LOG_LEVEL: "debug", OPENAI_LOG: "debug" });
    Object.assign(rig.ai, { writer: says(`${MARKER} is $\\${MARKER}{$.`), listener: hears(MARKER) });
    await sendMarkers(relay);
    rig.ai.writer = fails(500, { message: MARKER, code: MARKER, type: MARKER });
    rig.ai.listener = fails(400, { message: MARKER, code: "content_filter" });
    await sendMarkers(relay);

    (await halfUpload(relay)).req.destroy();
    await until(() => relay.output().includes("client_left") && rig.scratchIsEmpty());

    await halfUpload(relay);
    assert.equal(statSync(path.join(rig.scratch, rig.scratchFiles()[0])).mode & 0o777, 0o700);
    await relay.stop("SIGKILL");
    assert.ok(markerOnDisk());
    await rig.start();
    assert.deepEqual(rig.scratchFiles(), []);

    const rows = await rig.database.query("SELECT * FROM daily_counts");
    assert.ok(rows.length >= 3);
    for (const secret of [MARKER, installId, "127.0.0.1"]) {
      assert.ok(!JSON.stringify(rows).includes(secret), `${secret} is in the database`);
      assert.ok(!relay.output().includes(secret), `${secret} is in the log`);
    }
    assert.match(
      relay.output(),
      /"route":"\/v1\/chat","status":502,"durationMs":\d+,"error":"provider_failed"/,
    );
  });

  it("logs where an unexpected error arose, and not what it said", async () => {
    const complete = () => Promise.reject(new TypeError(`${MARKER}\n    at ${MARKER}:1:1`));
    const relay = await rig.start({}, { provider: { complete } });
    const { status, text } = await relay.post("chat");
    assert.deepEqual([status, relay.logged[0].type], [502, "TypeError"]);
    assert.match(relay.logged[0].frames[0], /privacy\.test\.ts/);
    assert.ok(!(text + JSON.stringify(relay.logged)).includes(MARKER));
  });

  it("sweeps abandoned folders, and no running request's or other program's", async () => {
    const scratch = new Scratch(rig.scratch);
    const kept = [path.basename(await scratch.folder()), `desk-robin-request-${process.ppid}-busy`, "other"];
    const stale = `desk-robin-request-${process.ppid}-stale`;
    for (const name of [...kept.slice(1), stale, `desk-robin-request-${process.pid}-earlier`]) {
      mkdirSync(path.join(rig.scratch, name));
    }
    for (const name of [stale, kept[0], "other"]) utimesSync(path.join(rig.scratch, name), 0, 0);

    await sweepScratch(rig.scratch);
    assert.deepEqual(rig.scratchFiles().sort(), [...kept].sort());
    assert.ok(statSync(await scratch.folder()).mtimeMs > 0);
    for (const name of kept) rmSync(path.join(rig.scratch, name), { recursive: true });
  });
});
