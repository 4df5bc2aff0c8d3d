import { MICROPHONE_FILE } from "./support/mediaFiles";
import { expect, test } from "./support/student";

const clockedSec = async (page) => Number((await page.getByRole("timer").innerText()).split(":").pop());
const recordUntil = (page, seconds) => expect.poll(() => clockedSec(page)).toBeGreaterThanOrEqual(seconds);
const transcriptTimes = (page) => page.getByRole("button", { name: /^Play from/ });
const card = (page, name) => page.getByRole("heading", { name, exact: true }).locator("../..");

test.beforeEach(async ({ student }) => {
  await student.open({ settings: { autoRead: false } });
  await student.tab("Audio");
});

test("acceptance check 4: a recording, with a pause and a bookmark, is transcribed and plays", async ({
  student,
  page,
}) => {
  await student.press("Record");
  await student.tab("Chat");
  await student.tab("Audio");
  await recordUntil(page, 2);
  await student.press("Pause");
  await student.expectAccessible();
  await student.press("Bookmark");
  const pausedAt = await clockedSec(page);
  await student.press("Resume");
  await recordUntil(page, pausedAt + 3);
  await student.press("Stop");

  await expect(page.getByRole("button", { name: "Edit title" })).toBeVisible();
  await student.hears("Transcribing…");
  await expect(transcriptTimes(page).first()).toBeVisible();
  await student.expectAccessible();

  await student.press("Bookmarks");
  await transcriptTimes(page.getByRole("dialog")).click();
  await expect(student.button("Pause audio")).toBeVisible();
  await expect(student.button("Play audio")).toBeVisible();
  await page.getByRole("slider").press("ArrowRight");
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuetext", /^[45] seconds of/);
});

test("acceptance check 5: an offline recording is transcribed when the connection returns", async ({
  student,
  page,
}) => {
  await student.setOffline(true);
  await student.press("Record");
  await recordUntil(page, 3);
  await student.press("Stop");
  await expect(student.sees("Will transcribe when online")).toBeVisible();
  await expect(student.sees("Saved")).toBeVisible();
  await student.hears("Will transcribe when online", "voice");
  await student.setOffline(false);
  await expect(transcriptTimes(page).first()).toBeVisible();
});

test("acceptance check 6: Short has at most 5 bullets, and Detailed is a second, longer summary", async ({
  student,
  page,
}) => {
  await student.choose("Import", MICROPHONE_FILE);
  await expect(transcriptTimes(page).first()).toBeVisible();
  const summarize = async (style) => {
    await page.getByRole("radio", { name: style }).click();
    await student.press("Summarize");
    await expect(student.button("Export Summary PDF")).toBeEnabled();
    return card(page, `${style} summary`).innerText();
  };
  const short = await summarize("Short");
  expect(short.match(/•/g).length).toBeLessThanOrEqual(5);
  expect((await summarize("Detailed")).length).toBeGreaterThan(short.length);
  await page.getByRole("radio", { name: "Short" }).click();
  await expect(card(page, "Short summary")).toHaveText(short, { useInnerText: true });
  await student.expectAccessible();
});

test("acceptance check 7: the summary is shared as <title>-summary-short.pdf", async ({ student, page }) => {
  await student.choose("Import", MICROPHONE_FILE);
  await student.press("Edit title");
  await page.getByRole("textbox").fill("Cell biology");
  await page.getByRole("textbox").press("Enter");
  await student.press("Summarize");
  const [shared] = await Promise.all([page.waitForEvent("download"), student.press("Export Summary PDF")]);
  expect(shared.suggestedFilename()).toBe("Cell biology-summary-short.pdf");
});

test("a recording that the app's end cut short is recovered at the next launch", async ({
  student,
  page,
}) => {
  await student.press("Record");
  await recordUntil(page, 4);
  await page.reload();
  await student.hears("An unfinished recording was recovered");
  await student.tab("Audio");
  await expect(student.sees("Transcribed")).toBeVisible();
});
