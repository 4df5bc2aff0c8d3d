import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { ERROR_STATUS } from "@/contract/errors";
import { completionEnd } from "@/dev/relay/completionChunk";
import { ThinkingFilter } from "@/server/services/provider/thinking";
import { ANSWER, fails, says, write } from "@/test/server/support/aiServer";
import { scannedPdf } from "@/test/server/support/relayClient";
import { relayRig } from "@/test/server/support/relayRig";

const RAW = "RAW-PROVIDER-MESSAGE";
const READING_ROUTES = ["describe", "ask", "summarize", "chat", "readDocument"];

const raw = (code) => ({ code, message: RAW });
const errorEvent = (code) => `data: ${JSON.stringify({ error: raw(code) })}\n\n`;
const whole = (message) => (res) => res.json({ choices: [{ message, finish_reason: "stop" }] });

const FAULTS = [
  ["a refusal in the deltas", says({ refusal: "I cannot " }, { refusal: "help." }), "refused"],
  ["a refusal in an unstreamed message", whole({ content: null, refusal: "I cannot help." }), "refused"],
  [
    "a filter that stops the answer",
    (res) => write(res, ANSWER).end(completionEnd("content_filter")),
    "refused",
  ],
  ["a 400 content_filter", fails(400, raw("content_filter")), "refused"],
  ["a 400 content_policy_violation", fails(400, raw("content_policy_violation")), "refused"],
  ["a 400 invalid_prompt", fails(400, raw("invalid_prompt")), "refused"],
  ["a refusal inside a 200 stream", (res) => write(res).end(errorEvent("invalid_prompt")), "refused"],
  ["the provider's own 429", fails(429, raw("rate_limit_exceeded")), "busy"],
  ["a spent quota", fails(429, raw("insufficient_quota")), "provider_failed"],
  ["a bad key", fails(401, raw("invalid_api_key")), "provider_failed"],
  ["a 500", fails(500, raw(null)), "provider_failed"],
  ["an empty answer", says(" \n"), "provider_failed"],
  ["only thinking", (res) => write(res, `<think>${RAW}`).end(completionEnd("length")), "provider_failed"],
  ["a stream that just ends", (res) => write(res, ANSWER).end(), "provider_failed"],
  ["a cut connection", (res) => write(res, ANSWER).socket.end(), "provider_failed"],
  ["an error inside a 200 stream", (res) => write(res, ANSWER).end(errorEvent(500)), "provider_failed"],
  ["an error as a 200's body", fails(200, raw(null)), "provider_failed"],
  ["an event that is not JSON", (res) => write(res).end(`data: ${RAW}\n\n`), "provider_failed"],
];

describe("a model call", () => {
  const rig = relayRig();

  /** Each route's answer, streamed and not. A document tells of trouble on the page, or as a whole. */
  async function askEverywhere(relay, routes) {
    const pdf = await scannedPdf(1);
    const asked = routes.flatMap((route) =>
      [false, true].map(async (stream) => {
        const answer = await relay.post(route, { stream, ...(route === "readDocument" && { file: pdf }) });
        const page = answer.body.pages?.[0];
        return {
          ...answer,
          page,
          outcome: page?.error ?? page ?? answer.body,
          where: `${route}, stream ${stream}`,
        };
      }),
    );
    return Promise.all(asked);
  }

  async function assertFailsEverywhere(relay, code) {
    for (const answer of await askEverywhere(relay, [...READING_ROUTES, "quiz"])) {
      const { status, events, page, outcome, left, where } = answer;
      assert.deepEqual([outcome.error, left], [code, 200], where);
      if (!page)
        assert.equal(events.at(-1)?.event ?? status, status === 200 ? "error" : ERROR_STATUS[code], where);
      if (code === "refused") assert.ok(outcome.message, where);
      assert.ok(!answer.text.includes(RAW), where);
    }
    assert.ok(!JSON.stringify(relay.logged).includes(RAW));
  }

  for (const [name, script, code] of FAULTS) {
    it(`turns ${name} into ${code} on every route, at no charge`, async () => {
      rig.ai.writer = script;
      await assertFailsEverywhere(await rig.start(), code);
    });
  }

  it("turns a stall into a timeout on every route, whatever empty chunks arrive", async () => {
    rig.ai.writer = (res) => {
      const idle = setInterval(() => write(res, "").write(": still here\n\n"), 20);
      write(res, ANSWER).on("close", () => clearInterval(idle));
    };
    await assertFailsEverywhere(await rig.start({ QUIET_TIMEOUT_MS: "400" }), "timeout");
  });

  it("marks an answer that stopped at the token limit", async () => {
    rig.ai.writer = (res) => write(res, ANSWER).end(completionEnd("length"));
    const relay = await rig.start({ AI_MAX_TOKENS_FIELD: "max_tokens", AI_MAX_TOKENS: "12" });
    for (const { outcome, where } of await askEverywhere(relay, READING_ROUTES)) {
      assert.deepEqual([outcome.text, outcome.truncated], [ANSWER, true], where);
    }
    const { max_tokens, max_completion_tokens } = rig.ai.calls[0].body;
    assert.deepEqual([max_tokens, max_completion_tokens], [12, undefined]);
  });

  it("drops thinking text", async () => {
    rig.ai.writer = says(
      { reasoning_content: RAW },
      { reasoning: RAW },
      ...`\n<think>${RAW}.</think>\n\n`,
      ANSWER,
    );
    for (const { outcome, text, where } of await askEverywhere(await rig.start(), READING_ROUTES)) {
      assert.deepEqual([outcome.text, text.includes(RAW)], [ANSWER, false], where);
    }
  });

  it("finds the same answer however thinking text is cut", () => {
    const cases = fc.constantFrom(
      [" <think>a </thin> b</think>\n<thinking>c</thinking> Yes.", "Yes."],
      ["Models write <think> first.", "Models write <think> first."],
      ["<warning>glare</warning>", "<warning>glare</warning>"],
      ["[THINK]a[/THINK]◁think▷b◁/think▷[1] Yes.", "[1] Yes."],
      ["<th", "<th"],
      ["<think>never closed", ""],
    );
    const property = fc.property(cases, fc.array(fc.nat(60)), ([written, answer], cuts) => {
      const filter = new ThinkingFilter();
      const starts = [0, ...cuts.sort((a, b) => a - b)];
      const parts = starts.map((start, index) => filter.push(written.slice(start, starts[index + 1])));
      assert.equal(parts.join("") + filter.end(), answer);
    });
    fc.assert(property, { seed: 5 });
  });

  it("reads a server that does not stream", async () => {
    rig.ai.writer = whole({ content: ANSWER });
    assert.equal((await (await rig.start()).post("chat")).body.text, ANSWER);
  });

  it("is tried again after a passing fault, but not after a lasting one, a long wait or any text", async () => {
    const relay = await rig.start();
    for (const [first, calls, expected] of [
      [fails(503, raw(null)), 2, { text: ANSWER }],
      [says(""), 2, { text: ANSWER }],
      [fails(401, raw(null)), 1, { error: "provider_failed" }],
      [fails(429, raw("insufficient_quota")), 1, { error: "provider_failed" }],
      [fails(429, raw(null), { "Retry-After": "40" }), 1, { error: "busy", retryAfter: 40 }],
      [(res) => write(res, ANSWER).end(), 1, { error: "provider_failed" }],
    ]) {
      rig.ai.reset();
      rig.ai.writer = (res) => (rig.ai.calls.length === 1 ? first : says(ANSWER))(res);
      const { body } = await relay.post("chat");
      assert.deepEqual([body, rig.ai.calls.length], [{ ...body, ...expected }, calls]);
    }
  });
});
