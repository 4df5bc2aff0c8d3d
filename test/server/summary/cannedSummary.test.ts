import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LANGUAGES } from "@/contract/languages";
import { cannedAnswer } from "@/dev/relay/canned/answers";
import { cannedProvider } from "@/dev/relay/cannedProvider";
import { stopMath } from "@/server/services/math/pool";
import { summarize } from "@/server/services/summary/summarize";
import { fakeWork, scriptedProvider } from "@/test/server/support/work";

after(stopMath);

test("the dev relay's summaries say that they are canned, and grow with the style", async () => {
  const [short, medium, detailed] = await Promise.all(
    ["short", "medium", "detailed"].map((style) =>
      summarize(fakeWork({ provider: cannedProvider }), { text: "A lecture.", style, language: "en" }),
    ),
  );
  for (const { text } of [short, medium, detailed]) assert.match(text, /^This is a canned answer\./);
  assert.deepEqual(
    short.blocks.map(({ type }) => type),
    Array(5).fill("list"),
  );
  assert.ok(short.text.length < medium.text.length && medium.text.length < detailed.text.length);
  assert.ok(detailed.blocks.some(({ type }) => type === "heading"));
});

test("each of the app's languages gets words of its own", async () => {
  const work = fakeWork({ provider: scriptedProvider(cannedAnswer) });
  const summaries = await Promise.all(
    LANGUAGES.map((language) => summarize(work, { text: "A lecture.", style: "medium", language })),
  );
  assert.equal(new Set(summaries.map(({ text }) => text)).size, LANGUAGES.length);
});
