import { readFileSync } from "node:fs";
import { unzipSync } from "fflate";
import { expect, test } from "./support/student";

const BACKUP = "test/fixtures/format-1-backup-1/backup.zip";

test.beforeEach(async ({ student, page }) => {
  await student.open({ query: { screenReader: "1" }, settings: { autoRead: false } });
  await student.tab("Settings");
  await page.getByRole("button", { name: "Storage and backup" }).click();
  await student.choose("Restore", BACKUP);
  await student.hears("8 items were restored.");
});

test("a restored library backs up to the same files, and gives up a lecture's audio", async ({
  student,
  page,
}) => {
  const [download] = await Promise.all([page.waitForEvent("download"), student.press("Back Up")]);
  const filesIn = (path) => Object.keys(unzipSync(readFileSync(path))).sort();
  expect(filesIn(await download.path())).toEqual(filesIn(BACKUP));
  await student.expectAccessible();

  await student.press("Remove lecture audio");
  await page.getByRole("checkbox").click();
  await student.expectAccessible();
  await student.press("Remove 0.1 MB");
  await expect(student.sees("Remove the audio of 1 lecture?")).toBeVisible();
  await student.press("Remove 0.1 MB");
  await student.hears("Audio removed.");
});

test("search opens a lecture at its sentence, and a card in its deck", async ({ student, page }) => {
  await student.press("Back");
  await student.tab("Audio");
  await student.press("Search");
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.keyboard.type("THE", { delay: 200 });
  await student.hears("results");
  await expect(page.getByRole("textbox")).toBeFocused();
  await student.expectAccessible();
  await page.getByRole("button", { name: "more results here" }).first().click();
  const result = page.getByRole("button", { name: /Lecture 2, At \d\d seconds/ }).first();
  const [sentence] = (await result.getAttribute("aria-label")).split(", Lecture 2");
  await result.click();
  await expect(page.getByTestId("current-sentence")).toHaveText(`${sentence}.`);

  await student.press("Back");
  await page.getByRole("textbox").fill("squared side");
  await student.press("Its side, squared, Worksheet 1, Card");
  await expect(student.sees("What is the area of a square?")).toBeVisible();
});

test("a course filters the lists after a reload, and starts a chat", async ({ student, page }) => {
  await student.press("Back");
  await page.getByRole("button", { name: /^Courses/ }).click();
  await student.expectAccessible();
  await page.getByRole("button", { name: "Biochemistry" }).click();
  await student.press("Show only this course");
  await student.hears("Showing Biochemistry.");

  await page.reload();
  await student.tab("Audio");
  await expect(page.getByRole("button", { name: /^Lecture \d/ })).toHaveText([/Lecture 2/]);
  await student.press("Course: Biochemistry");
  await student.expectAccessible();
  await student.press("Ask about this");
  await expect(page.getByRole("textbox")).toBeVisible();
});
