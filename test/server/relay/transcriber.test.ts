import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { baseLanguage, LANGUAGES } from "@/contract/languages";
import { providerSchema, readSettings } from "@/server/config/settings";
import { createProvider } from "@/server/services/provider/createProvider";
import { languageCode } from "@/server/services/provider/languageCode";
import { fails, startAiServer } from "@/test/server/support/aiServer";
import { relayRig } from "@/test/server/support/relayRig";

describe("a transcription call", () => {
  const rig = relayRig();

  function transcriber(env) {
    const provider = createProvider(readSettings(providerSchema, rig.env(env)));
    return (language) =>
      provider.transcribe({ path: __filename, seconds: 2, language }, new AbortController().signal);
  }

  it("sends the file and a bare language to its own server, and returns times and a code", async (t) => {
    const other = await startAiServer();
    t.after(other.close);
    const transcribe = transcriber({ TRANSCRIBE_BASE_URL: other.url, TRANSCRIBE_API_KEY: "other-key" });
    const text = "Good morning.";
    assert.deepEqual(await transcribe("pt-BR"), {
      text,
      language: "en",
      segments: [{ start: 0, end: 2, text }],
    });
    await transcribe("nb");
    await transcribe();
    assert.deepEqual(
      other.calls.map(({ body }) => body.language),
      ["pt", "no", undefined],
    );
    const [{ body, file, headers }] = other.calls;
    assert.deepEqual(
      [body.model, file.originalname, headers.authorization],
      ["stand-in-listener", "transcriber.test.ts", "Bearer other-key"],
    );
  });

  it("falls back to plain JSON, and remembers to", async () => {
    rig.ai.listener = (res, req) =>
      req.body.response_format === "json"
        ? res.json({ text: "Hola." })
        : fails(400, { param: "response_format" })(res);
    const transcribe = transcriber();
    assert.deepEqual(await transcribe(), { text: "Hola.", language: null, segments: null });
    await transcribe();
    assert.deepEqual(
      rig.ai.calls.map(({ body }) => body.response_format),
      ["verbose_json", "json", "json"],
    );
  });

  it("makes one try, and names the failure in the relay's own words", async () => {
    const message = "RAW-PROVIDER-MESSAGE";
    for (const [script, code, fault] of [
      [fails(400, { message, code: "content_policy_violation" }), "refused", undefined],
      [fails(401, { message }), "provider_failed", "bad_key"],
      [fails(429, { message }), "busy", "overloaded"],
      [fails(500, { message }), "provider_failed", "server_error"],
      [(res) => res.json({ error: message }), "provider_failed", "server_error"],
      [(res) => res.send(`<html>${message}</html>`), "provider_failed", "malformed"],
      [(res) => res.redirect(303, "/elsewhere"), "provider_failed", "unreachable"],
      [(res) => res.destroy(), "provider_failed", "unreachable"],
    ]) {
      rig.ai.reset();
      rig.ai.listener = script;
      const failure = await transcriber()().catch((error) => error);
      assert.deepEqual([failure.body.error, failure.fault, rig.ai.calls.length], [code, fault, 1]);
      assert.ok(!JSON.stringify(failure).includes(message));
    }
  });

  it("gives back the request and its minutes when the recording fails", async () => {
    rig.ai.listener = fails(401, {});
    const { status, left } = await (await rig.start()).post("transcribe");
    assert.deepEqual([status, left, await rig.used("")], [502, 200, 0]);
  });

  it("turns a language's name or tag into its code", () => {
    const names = new Intl.DisplayNames("en", { type: "language" });
    for (const code of LANGUAGES.map(baseLanguage)) assert.equal(languageCode(names.of(code)), code);
    const said = [
      "bengali",
      "norwegian",
      "haitian creole",
      "cantonese",
      "lao",
      "iw",
      "es-MX",
      "unknown",
      "und",
      "",
    ];
    assert.deepEqual(said.map(languageCode), ["bn", "nb", "ht", "yue", "lo", "he", "es", null, null, null]);
  });
});
