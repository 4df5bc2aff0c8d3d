import { version } from "@/package.json";
import { expect, test } from "./support/student";

const title = (page) => page.getByRole("heading", { level: 1 });

async function chat(student) {
  await student.chat("Explain photosynthesis");
  await expect(student.button("Copy")).toBeVisible();
}

test("the first run reads the tutorial aloud, once, and Settings opens it again", async ({
  page,
  student,
}) => {
  await student.open({ settings: null });
  await student.hears("sent to an AI service", "voice");
  for (const name of ["Vision", "Audio", "Chat", "Settings"]) {
    await student.press("Next");
    await expect(title(page)).toHaveText(name);
  }
  await student.press("Finish");
  await expect(student.button("Capture")).toBeVisible();

  await page.reload();
  await student.tab("Settings");
  await student.press("Tutorial");
  await expect(title(page)).toHaveText("Welcome to Desk Robin");
  await student.press("Skip");
  await expect(student.button("Capture")).toBeVisible();
});

test("acceptance check 9: Faster speeds up Speak, and lasts through a restart", async ({ page, student }) => {
  const faster = page.getByRole("radio", { name: "Faster" });
  await student.open({ settings: { autoRead: false } });
  await student.tab("Settings");
  await faster.click();
  await student.hears("This is how Desk Robin reads to you.", "voice");

  await page.reload();
  await student.tab("Settings");
  await expect(faster).toBeChecked();
  await chat(student);
  expect(await student.heard("voice")).toEqual([]);
  await student.press("Speak");
  await expect.poll(async () => (await student.heard("voice"))[0]?.rate).toBe(1.6);
});

test("Contact Support fills in the version, or gives the address", async ({ page, student }) => {
  await student.open();
  await student.tab("Settings");
  await student.press("Contact Support");
  const [mail] = await page.evaluate(() => window.deskRobin.mails);
  expect(mail.body).toContain(`version ${version}`);

  await student.open({ query: { mail: "none" } });
  await student.tab("Settings");
  await student.press("Contact Support");
  await expect(student.sees(mail.to)).toBeVisible();
  await student.press("Copy address");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(mail.to);
});

test("Delete All Data leaves no file or record, even during a recording", async ({ page, student }) => {
  const stored = () =>
    page.evaluate(async () => {
      const { files, keyValue } = window.deskRobin.device;
      return [await keyValue.getAllKeys(), await files.list(""), await files.list("cache")].flat();
    });
  await student.open();
  await chat(student);
  await student.press("Back");
  await student.tab("Audio");
  await student.press("Record");
  await expect(student.button("Pause")).toBeVisible();
  expect((await stored()).length).toBeGreaterThan(2);

  await student.tab("Settings");
  await expect(student.sees("AI requests left today: 199 of 200")).toBeVisible();
  await student.press("Delete All Data");
  await student.expectAccessible();
  await student.press("Delete");
  await student.hears("All data deleted");
  await expect(title(page)).toHaveText("Welcome to Desk Robin");
  expect(await stored()).toEqual(["settings"]);
  expect(await page.evaluate(() => localStorage.settings)).not.toContain(student.installId);
});
