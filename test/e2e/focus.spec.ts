import { showcase } from "@/dev/sample/showcase";
import { listen } from "./support/listener";
import { expect, test } from "./support/student";

test("focus lands on a screen's title, stays inside a sheet, and returns on the way back", async ({
  student,
}) => {
  const ear = await listen(student, showcase());
  await ear.use("button, Lab notes");
  await ear.landsOn("heading, Lab notes");
  await ear.use("button, More", "previous");
  await ear.landsOn("heading, More");
  expect(await ear.previous()).toBeNull();
  await ear.goTo("button, Close");
  expect(await ear.next()).toBeNull();
  await ear.activate();
  await ear.landsOn("button, More");
  await ear.use("button, Back", "previous");
  await ear.landsOn("button, Lab notes");
  await ear.use("button, Search", "previous");
  await ear.landsOn("textbox, Words to find");
});

test("a sheet asks before it gives up typed text, and has the focus again afterwards", async ({
  student,
  page,
}) => {
  const ear = await listen(student, showcase());
  await student.press(/^Lab notes/);
  await student.more("Rename");
  await page.getByRole("textbox", { name: "Name" }).fill("Osmosis");
  await student.press("Cancel");
  await ear.landsOn("heading, Discard your changes?");
  await page.keyboard.press("Escape");
  await ear.landsOn("button, Cancel");
  await expect(page.getByRole("dialog", { name: "Rename" }).getByRole("textbox")).toHaveValue("Osmosis");
  await page.keyboard.press("Escape");
  await student.press("Discard");
  await ear.landsOn("button, More");
});

test("after a delete, focus goes to a neighbouring page, card, capture, chat or course", async ({
  student,
  page,
}) => {
  const ear = await listen(student, showcase());
  const remove = async (...buttons) => {
    for (const button of buttons) await student.press(button);
    await page.getByRole("dialog", { name: /\?$/ }).getByRole("button", { name: "Delete" }).click();
  };
  await remove(/^Lab notes/, "Page 1 of 4", "Change page 2", "Remove page");
  await ear.landsOn("button, Page 2");
  await remove("Back", "Delete");
  await ear.landsOn("button, Photosynthesis worksheet");
  await remove(/^Photosynthesis worksheet/, "More", "Quiz me", "What are stomata?", "Delete");
  await ear.landsOn("button, What do the light reactions release?");
  await student.press("Back");
  await student.press("Back");
  await student.tab("Chat");
  await remove(/exercise 2/, "More", "Delete");
  await ear.landsOn("exercise 1");
  await student.tab("Settings");
  await remove("Courses", /^Cell biology/, "Delete");
  await ear.landsOn("button, Genetics");
});

test("when pressing a button removes it, focus goes to the heading above", async ({ student }) => {
  const ear = await listen(student, showcase());
  await student.fault("delay", { delayMs: 600_000 });
  await student.press(/^Torn page/);
  await student.press("Retry");
  await ear.landsOn("heading, Description");
  await student.press("Back");
  await student.press(/^Lab notes/);
  await student.more("Ask about this");
  await student.press("What are the main points?");
  await ear.landsOn("heading, What are the main points?");
  for (const button of ["Stop answering", "Retry"]) {
    await student.press(button);
    await ear.landsOn("heading, Robin");
  }
});

test("a keyboard reaches every control in front and no other, each with a ring", async ({
  student,
  page,
}) => {
  async function expectTabOrder(front) {
    const controls = front.locator("[aria-description]:not([aria-hidden=true] *)").filter({ visible: true });
    await controls.first().focus();
    const [first, ...rest] = await controls.all();
    for (const control of rest) {
      await page.keyboard.press("Tab");
      await expect(control).toBeFocused();
      await expect(control).toHaveCSS("outline", /solid 3px/);
      await expect(control).toBeInViewport();
    }
    // Past the last control, a browser has a stop of its own before it starts again.
    await page.keyboard.press("Tab");
    if (await page.evaluate(() => document.activeElement === document.body)) await page.keyboard.press("Tab");
    await expect(first).toBeFocused();
  }

  const ear = await listen(student, showcase());
  await expectTabOrder(page);
  for (const tab of ["Settings", "Chat", "Audio"]) {
    await page.getByRole("tab", { name: tab }).press("Space");
    await ear.landsOn(`heading, ${tab}`);
    await expectTabOrder(page);
  }
  await student.button(/^Cell biology/).press("Enter");
  await ear.landsOn("heading, Cell biology");
  await expect(student.button("Speak")).toHaveCount(2);
  await expectTabOrder(page);
  await student.button("Edit title").press("Enter");
  await ear.landsOn("textbox, Name");
  await expectTabOrder(page.getByRole("dialog"));
});
