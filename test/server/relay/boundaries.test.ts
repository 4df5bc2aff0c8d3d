import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { describe, it } from "node:test";
import sharp from "sharp";
import { LIMITS } from "@/contract/limits";
import { createMemoryCounter } from "@/dev/relay/memoryCounter";
import { maxBodyBytes } from "@/server/middleware/requestBody";
import { ffmpeg } from "@/test/server/audio/toneSpeech";
import { ANSWER, says } from "@/test/server/support/aiServer";
import { beginUpload, pagePhoto, PASSAGE, scannedPdf } from "@/test/server/support/relayClient";
import { relayRig } from "@/test/server/support/relayRig";

/** JSON writes this character as six bytes, the most that any takes. */
const text = (chars) => "\x01".repeat(chars);
const pair = { question: "Why?", answer: text(LIMITS.contextChars) };
const message = (chars) => ({ role: "user", text: text(chars) });

const passages = (chars, each = 30_000) =>
  Array.from({ length: Math.ceil(chars / each) }, (_, at) => ({
    ...PASSAGE,
    cards: 1,
    text: text(Math.min(each, chars - at * each)),
  }));

describe("each limit of the contract, just under and just over", () => {
  const rig = relayRig();
  // A chat message that was typed cannot be told from an earlier answer, so only the app keeps that limit.
  const tried = new Set(["typedChars"]);

  /** `outcome` is what becomes of a request of a given size: `under` at the limit, and `over` one past it. */
  function limit(name, [under, over], outcome) {
    tried.add(name);
    it(name, async (t) => {
      const relay = await rig.start();
      rig.ai.writer = says(`<skip passage="${PASSAGE.id}"/>`);
      assert.equal(await outcome(LIMITS[name], relay, t), under);
      assert.equal(await outcome(LIMITS[name] + 1, relay, t), over);
    });
  }

  const verdict = ({ body }) => body.reason ?? body.error ?? "served";
  const refused = (name, cause, route, ask) =>
    limit(name, ["served", cause], async (size, relay) => verdict(await relay.post(route, await ask(size))));

  for (const [name, route, fields] of [
    ["questionChars", "ask", (size) => ({ question: text(size) })],
    ["historyPairs", "ask", (size) => ({ history: JSON.stringify(Array(size).fill(pair)) })],
    ["contextChars", "ask", (size) => ({ description: text(size) })],
    ["contextChars", "chat", (size) => ({ messages: [message(size)] })],
    ["chatMessages", "chat", (size) => ({ messages: Array(size).fill(message(LIMITS.contextChars)) })],
    ["materialChars", "chat", (size) => ({ material: { passages: passages(size), partial: false } })],
    ["summaryChars", "summarize", (size) => ({ text: text(size) })],
    ["quizChars", "quiz", (size) => ({ passages: passages(size) })],
    ["quizCards", "quiz", (cards) => ({ passages: [{ ...PASSAGE, cards }] })],
    // A form sends each line break as two characters.
    ["questionChars", "ask", (size) => ({ question: `a${"\n".repeat(size - 2)}b` })],
  ]) {
    refused(name, "invalid_request", route, (size) => ({ fields: fields(size) }));
  }

  refused("imageBytes", "too_large", "describe", async (size) => ({
    file: Buffer.concat([await pagePhoto()], size),
  }));
  refused("documentBytes", "too_large", "readDocument", async (size) => {
    const pdf = await scannedPdf(1);
    const end = pdf.subarray(pdf.lastIndexOf("\nstartxref"));
    return {
      file: Buffer.concat([Buffer.concat([pdf], size - end.length), end]),
      fields: { maxRequests: 0 },
    };
  });
  refused("documentPages", "too_many_pages", "readDocument", (size) => ({
    file: Buffer.from("Page\f".repeat(size)),
    fields: { pages: size },
  }));
  refused("documentPages", "too_many_pages", "readDocument", async (size) => ({
    file: await scannedPdf(size),
    fields: { maxRequests: 0 },
  }));
  refused("audioSeconds", "audio_too_long", "transcribe", async (size) => {
    // At 8 kHz, each frame of AAC lasts 0.128 s.
    const { stdout: silence } = await ffmpeg(
      ..."-f lavfi -i anullsrc=r=8000:cl=mono -frames:a 1 -f adts -".split(" "),
    );
    return { file: Buffer.concat(Array(Math.floor(size / 0.128)).fill(silence)) };
  });

  // By its declared length, since a test should not write a gigabyte.
  limit("audioBytes", [100, 413], async (size, relay) => {
    const length = size + maxBodyBytes("transcribe") - LIMITS.audioBytes;
    const { req, answer } = beginUpload(relay.url, "transcribe", {
      "Content-Length": length,
      Expect: "100-continue",
    });
    const { statusCode } = await Promise.race([answer, once(req, "information").then(([line]) => line)]);
    req.destroy();
    return statusCode;
  });

  limit("dailyRequests", ["served", "rate_limit"], async (size, relay) => {
    const ask = { installId: randomUUID() };
    await relay.post("chat", ask);
    await rig.setUsed(size - 1);
    return verdict(await relay.post("chat", ask));
  });

  limit("reservedRequests", [0, 1], async (left, relay) => {
    const ask = { installId: randomUUID(), file: await scannedPdf(1) };
    await relay.post("chat", ask);
    await rig.setUsed(LIMITS.dailyRequests - left);
    return (await relay.post("readDocument", ask)).body.pages.length;
  });

  limit("imageSide", [LIMITS.imageSide, LIMITS.imageSide], async (size, relay) => {
    await relay.post("describe", {
      file: await sharp(await pagePhoto())
        .resize({ height: size })
        .toBuffer(),
    });
    const [{ image_url }] = rig.ai.calls.at(-1).body.messages[1].content;
    return (await sharp(Buffer.from(image_url.url.split(",")[1], "base64")).metadata()).height;
  });

  limit("summaryChunkChars", [1, 3], async (size, relay) => {
    await relay.post("summarize", { fields: { text: text(size) } });
    return rig.ai.calls.splice(0).length;
  });

  limit("shortSummaryBullets", [5, 5], async (size, relay) => {
    rig.ai.writer = says("- A point.\n".repeat(size));
    return (await relay.post("summarize", { fields: { style: "short" } })).body.blocks.length;
  });

  for (const [name, route] of [
    ["quietTimeoutMs", "summarize"],
    ["transcribeTimeoutMs", "transcribe"],
  ]) {
    limit(name, ["served", "timeout"], async (size, _relay, { mock: { timers } }) => {
      const taking = (answer) => async (_asked, onText) => {
        timers.tick(size - 1);
        timers.reset();
        return answer(onText);
      };
      const provider = {
        complete: taking((onText) => onText(ANSWER) ?? {}),
        transcribe: taking(() => ({ text: ANSWER })),
      };
      const relay = await rig.start({}, { provider, counter: createMemoryCounter() });
      timers.enable({ apis: ["setTimeout"] });
      return verdict(await relay.post(route));
    });
  }

  it("leaves none out", () => assert.deepEqual([...tried].sort(), Object.keys(LIMITS).sort()));
});
