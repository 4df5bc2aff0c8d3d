import spanish from "@/locales/es.json";
import { expect, test } from "./support/student";

test("acceptance check 8: an answer streams in, the chat is listed, and deleting removes it whole", async ({
  student,
  page,
}) => {
  await student.open();
  await student.chat("Explain photosynthesis");
  await student.hears("Answer ready");
  const heard = await student.heard();
  const streamEnded = await page.evaluate(
    () => performance.getEntriesByType("resource").find(({ name }) => name.endsWith("/v1/chat")).responseEnd,
  );
  expect(heard.slice(0, 3).map(({ text }) => text)).toEqual([
    "Answering…",
    "This is a canned answer.",
    "Photosynthesis is how plants make their own food.",
  ]);
  expect(heard[1].at).toBeLessThan(streamEnded);
  expect(heard.map(({ text }) => text).join(" ")).not.toMatch(/[*#\\]/);
  await student.expectAccessible();

  await student.press("Back");
  await student.button(/^Explain photosynthesis, Today/).hover({ position: { x: 300, y: 30 } });
  const { y } = await student.button(/^Explain photosynthesis, Today/).boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole("dialog", { name: "Delete this chat?" })).toBeVisible();
  await student.press("Delete");
  await expect(student.sees("No chats yet")).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.deskRobin.device.files.list("library"))).toEqual([]);
});

test("a dropped stream is kept as incomplete, and Retry finishes it", async ({ student }) => {
  await student.open();
  await student.fault("drop", { times: 1 });
  await student.chat("Explain photosynthesis");
  await expect(student.sees("This text is incomplete.")).toBeVisible();
  await expect(student.sees("This is a canned answer.")).toBeVisible();
  await student.press("Retry");
  await student.hears("Answer ready");
  await expect(student.sees("This text is incomplete.")).toBeHidden();
});

test("the highlighted sentence stays in view as the dock moves through large text", async ({
  student,
  page,
}) => {
  await student.open({ query: { fontScale: "2", speechMs: "5000" } });
  await student.chat("Explain photosynthesis");
  await expect(student.button("Copy")).toBeVisible();
  await student.press(/^Reading options/);
  await page.getByRole("radio", { name: "Paragraph" }).click();
  await student.press("Close");
  for (let step = 0; step < 4; step += 1) await student.press("Next paragraph");
  await expect(page.getByTestId("current-sentence")).toHaveText((await student.heard("voice")).at(-1).text);
  await expect(page.getByTestId("current-sentence")).toBeInViewport();
});

test("acceptance check 11: with the app in Spanish, the screens and the answer are in Spanish", async ({
  student,
  page,
}) => {
  await student.open();
  await student.tab("Settings");
  await student.press(/^App language/);
  await page.getByRole("radio", { name: "Español" }).click();
  await student.tab(spanish.tabs.Chat.label);
  await student.press(spanish.chat.new.label);
  await student.ask("Explica la fotosíntesis", "Enviar");
  await student.hears(spanish.jobs.chat.done);
  await expect(student.sees("las plantas")).toBeVisible();
  expect(new Set((await student.heard("voice")).map(({ language }) => language))).toEqual(new Set(["es"]));
});
