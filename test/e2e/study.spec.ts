import { execFileSync } from "node:child_process";
import { listener } from "./support/listener";
import { expect, test } from "./support/student";

/** Half a minute is encoded, and then copied until it lasts 90. */
function ninetyMinutes(info) {
  const [piece, lecture] = ["piece.mp3", "Plant biology.mp3"].map((name) => info.outputPath(name));
  const ffmpeg = (...args) => execFileSync("ffmpeg", ["-v", "error", "-y", ...args]);
  ffmpeg("-f", "lavfi", "-i", "sine=220:r=8000:d=30", "-b:a", "8k", piece);
  ffmpeg("-stream_loop", "179", "-i", piece, "-c", "copy", lecture);
  return lecture;
}

async function secondsOn(element) {
  const [clock] = /[\d:]+$/.exec(await element.innerText());
  return clock.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);
}

test("by screen reader, a student asks about a long lecture, plays the source, and reviews a quiz offline", async ({
  student,
  page,
}, info) => {
  await student.open({ settings: { autoRead: false }, query: { screenReader: "1" } });
  await student.tab("Audio");
  await student.choose("Import", ninetyMinutes(info));
  await student.hears("Transcript ready");

  const ear = listener(page);
  await ear.use("button, More", "previous");
  await ear.use("button, Ask about this");
  await ear.goTo("Draws on: Plant biology");
  await student.expectAccessible();
  await ear.goTo("Ask a study question");
  await ear.type("What is rubisco?");
  await ear.use("button, Send");
  await student.hears("Its first step depends on an enzyme called rubisco.", "screenReader");
  await student.hears("Only parts of your material were read", "screenReader");
  await student.expectAccessible();

  const cited = await secondsOn(student.button(/^Plant biology, \d/));
  await ear.use("button, Plant biology, ", "previous");
  await expect(student.button("Pause audio")).toBeVisible();
  const played = (await secondsOn(student.sees(/^\d[\d:]+$/))) - cited;
  expect([played >= 0, played < 30]).toEqual([true, true]);
  await ear.landsOn("heading, Plant biology");
  await ear.use("button, Back, ", "previous");
  await ear.landsOn("button, Plant biology, ");

  await ear.use("button, Back, ", "previous");
  await ear.landsOn("button, More");
  await ear.activate();
  await ear.use("button, Quiz me");
  await student.hears("Cards ready", "screenReader");
  await student.expectAccessible();

  await student.setOffline(true);
  await ear.use("button, Review");
  await student.hears("How does the next sentence end?", "screenReader");
  const left = async () => parseInt(await student.sees(/cards? left/).innerText());
  const before = await left();
  await ear.use("button, Show answer");
  expect(await ear.current()).toContain("button, Got it");
  await expect(student.sees((await student.heard("screenReader")).at(-1).text)).toBeVisible();
  await student.expectAccessible();
  await ear.activate();
  await expect.poll(left).toBe(before - 1);
  expect(await ear.current()).toContain("button, Show answer");
  expect(await student.heard("voice")).toEqual([]);
});
