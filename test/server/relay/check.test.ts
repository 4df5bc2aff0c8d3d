import assert from "node:assert/strict";
import { mkdtempSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { completionEnd } from "@/dev/relay/completionChunk";
import { runScript } from "@/dev/relay/relayProcess";
import { productionSchema, providerSchema, readSettings } from "@/server/config/settings";
import { tryProvider } from "@/server/services/provider/trials";
import { fails, says, write } from "@/test/server/support/aiServer";
import { relayRig } from "@/test/server/support/relayRig";

describe("help for the operator", () => {
  const rig = relayRig();

  async function changes() {
    const found = {};
    const folder = mkdtempSync(path.join(rig.scratch, "check-"));
    for await (const { trial, change } of tryProvider(readSettings(providerSchema, rig.env()), folder)) {
      if (change) found[trial] = change;
    }
    return found;
  }

  it("finds nothing to change at a provider that works", async () => {
    rig.ai.writer = (res, { body }) =>
      write(res, "It is green.").end(completionEnd(body.max_completion_tokens < 100 ? "length" : "stop"));
    assert.deepEqual(await changes(), {});
    assert.ok(rig.ai.calls.at(-1).file.size > 1000);
  });

  it("notices a model that cannot see or that thinks aloud, and a token cap that is ignored", async () => {
    rig.ai.writer = says("Hmm.</think>", "I see no picture here. ".repeat(10));
    const found = await changes();
    assert.deepEqual(Object.keys(found), ["Questions", "Token limit", "Pictures"]);
    assert.match(found.Questions, /reasoning parser/);
    assert.match(found["Token limit"], /AI_MAX_TOKENS_FIELD/);
    assert.match(found.Pictures, /AI_MODEL/);
  });

  it("prints the setting to change, and fails", async () => {
    Object.assign(rig.ai, { writer: says("Green."), listener: fails(401, {}) });
    const check = runScript("server/check.ts", rig.env({ DATABASE_URL: "" }));
    assert.equal(await check.ended, 1);
    assert.match(check.output(), /Pictures: works\.\nTranscription: FAILED\. .*401.*TRANSCRIBE_API_KEY/);
  });

  it("documents every setting", () => {
    const page = readFileSync("docs/relay.md", "utf8");
    assert.deepEqual(
      Object.keys(productionSchema.shape).filter((name) => !page.includes(`\`${name}\``)),
      [],
    );
  });
});
