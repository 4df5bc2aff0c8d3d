import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { after, test } from "node:test";
import { readPrintedPage, stopOcr } from "@/dev/relay/ocr";
import { readMarkdown } from "@/server/services/reading/readMarkdown";
import { photoOf, words } from "./pictures";

after(stopOcr);

test("the dev reader gives a photo's own words under its heading, and leaves no file", async () => {
  const page = [
    words("School Fair", { size: 64, y: 200 }),
    words("Tickets cost $5 and $10 at the door, and the", { size: 36, y: 340 }),
    words("money goes to the library.", { size: 36, y: 386 }),
  ];
  let markdown = "";
  await readPrintedPage(
    await photoOf(page.join("")),
    (text) => (markdown += text),
    new AbortController().signal,
  );
  const { text, blocks } = await readMarkdown(markdown, "en");
  assert.equal(
    text,
    "School Fair\n\nTickets cost $5 and $10 at the door, and the money goes to the library.",
  );
  assert.equal(blocks[0].type, "heading");
  assert.ok(!existsSync("eng.traineddata"));
});
