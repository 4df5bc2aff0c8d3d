import { showcase } from "@/dev/sample/showcase";
import { listen } from "./support/listener";
import { expect, test } from "./support/student";

test("acceptance check 10: swiping through every tab, each control has a label", async ({
  student,
  page,
}) => {
  const ear = await listen(student, showcase());
  for (const tab of ["Vision", "Audio", "Chat", "Settings"]) {
    if (tab !== "Vision") await ear.use(`tab, ${tab}`, "previous");
    await ear.landsOn(`heading, ${tab}`);
    const heard = [];
    for (let phrase = await ear.next(); phrase !== null; phrase = await ear.next()) heard.push(phrase);
    const controls = heard.filter((phrase) => /^(button|tab|radio|switch)\b/.test(phrase));
    await expect(page.locator("[aria-description]:not([inert] *)")).toHaveCount(controls.length);
    // A role, a label and a hint, with no icon's glyph and no bare translation key.
    for (const phrase of controls) expect(phrase).toMatch(/^\w+, [A-Z\d].*, [A-Z]/);
    for (const phrase of heard) expect(phrase).not.toMatch(/^$|\p{Private_Use}|[a-z]\.[a-z]/u);
  }
});

test("by ear, a student photographs a page and asks about it", async ({ student }) => {
  const ear = await listen(student);
  await student.cameraReady();
  expect(await ear.use("button, Capture")).toBe(1);
  await ear.landsOn(/^heading, (Captured page|Biology worksheet), level 1/);
  await student.hears("Description ready", "screenReader");
  await student.hears("Roots take water from the soil.", "screenReader");
  expect(await ear.goTo("button, Speak")).toBe(4);
  await ear.goTo("Leaves give off oxygen");
  expect(await ear.goTo("textbox, Question")).toBe(3);
  await ear.type("What do roots do?");
  expect(await ear.use("button, Send")).toBe(1);
  await student.hears("A real model would look at the picture", "screenReader");
  await ear.landsOn("button, Send");
  expect(await student.heard("voice")).toEqual([]);
});

test("by ear, a student records a lecture, summarizes it and exports the summary", async ({
  student,
  page,
}) => {
  const ear = await listen(student);
  await ear.use("tab, Audio");
  await ear.landsOn("heading, Audio");
  expect(await ear.use("button, Record")).toBe(2);
  await ear.landsOn("button, Stop");
  await expect(page.getByRole("timer")).not.toContainText(/0:0[01]/);
  await ear.activate();
  await ear.landsOn(/^heading, .*level 1/);
  await student.hears("Transcript ready", "screenReader");
  expect(await ear.goTo("button, Play audio")).toBe(4);
  expect(await ear.use("button, Summarize")).toBe(8);
  await student.hears("Summary ready", "screenReader");
  await ear.goTo("hand in the lab report");
  const [shared, swipes] = await Promise.all([page.waitForEvent("download"), ear.use("Export Summary PDF")]);
  expect(swipes).toBe(1);
  expect(shared.suggestedFilename()).toMatch(/-summary-short\.pdf$/);
  expect(await student.heard("voice")).toEqual([]);
});

test("by ear, a student asks the tutor", async ({ student }) => {
  const ear = await listen(student);
  await ear.use("tab, Chat");
  await ear.landsOn("heading, Chat");
  expect(await ear.use("button, New Chat")).toBe(2);
  await ear.landsOn("heading, New Chat");
  expect(await ear.goTo("textbox, Ask a study question")).toBe(2);
  await ear.type("Explain photosynthesis");
  expect(await ear.use("button, Send")).toBe(1);
  await student.hears("Answer ready", "screenReader");
  await ear.landsOn("button, Send");
  expect((await student.heard()).map(({ text }) => text)).toEqual([
    "Answering…",
    "This is a canned answer.",
    expect.stringMatching(/^Photosynthesis is how.*more slowly\?$/s),
    "Answer ready",
  ]);
});
