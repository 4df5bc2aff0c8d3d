import { Reader } from "@/services/reader/reader";
import { heading, paragraph } from "@/test/fakes/relay";
import { launch, settled } from "@/test/support/launch";
import { startOf } from "@/utils/sections";

const BLOCKS = [
  heading("Cells"),
  paragraph("One.", "Two."),
  paragraph("Three."),
  heading("Energy"),
  paragraph("Four."),
];
const ALL = ["Cells", "One.", "Two.", "Three.", "Energy", "Four."];
const section = (fields = {}) => ({
  id: "a",
  blocks: BLOCKS,
  language: "en",
  phase: "settled",
  warnings: [],
  notes: [],
  ...fields,
});

async function reading(sections, options?) {
  const app = await launch(options);
  const reader = new Reader(app);
  const leave = reader.attend();
  reader.show(sections);
  return {
    ...app,
    reader,
    leave,
    screenReader: app.device.screenReader,
    place: () => reader.state.getState().place,
  };
}

test("sentences are queued ahead and read in order, at the chosen rate", async () => {
  const { reader, speaker } = await reading([section()], { settings: { readingSpeed: "fast" } });
  reader.play(startOf("a"));
  expect(speaker.queue).toHaveLength(3);
  speaker.finish();
  expect(speaker.spoken).toEqual(ALL.map((text) => ({ text, rate: 1.3, language: "en" })));
  expect(reader.state.getState()).toMatchObject({ playing: false, place: null });
});

test.each([
  ["sentence", 1, "Three."],
  ["sentence", -1, "One."],
  ["paragraph", 1, "Three."],
  ["paragraph", -1, "One."],
  ["heading", 1, "Energy"],
  ["heading", -1, "Cells"],
])("from the middle of a paragraph, a step by %s of %i reads %j", async (unit, direction, text) => {
  const { reader, speaker } = await reading([section()]);
  reader.setUnit(unit);
  reader.step({ section: "a", block: 1, sentence: 1 }, direction);
  expect(speaker.texts()).toEqual([text]);
});

test("a late callback from a stopped sentence does not move the reader", async () => {
  const { reader, speaker, place } = await reading([section()]);
  reader.play(startOf("a"));
  reader.play({ section: "a", block: 2, sentence: 0 });
  speaker.deliverLateCallbacks();
  expect(place()).toEqual({ section: "a", block: 2, sentence: 0 });
  speaker.finish();
  expect(speaker.texts()).toEqual(["Cells", "Three.", "Energy", "Four."]);
});

test("a change of speed says the same sentence again at the new rate", async () => {
  const { reader, speaker, settings } = await reading([section()]);
  reader.play(startOf("a"));
  speaker.finish(1);
  await settings.update({ readingSpeed: "faster" });
  expect(speaker.spoken.slice(1)).toMatchObject([
    { text: "One.", rate: 1 },
    { text: "One.", rate: 1.6 },
  ]);
});

test("a new reading stops the current one, and leaving the screen stops its own", async () => {
  const app = await reading([section()]);
  const other = new Reader(app);
  other.show([section({ blocks: [paragraph("Other.")] })]);
  other.play(startOf("a"));
  app.reader.play(startOf("a"));
  expect(other.state.getState().playing).toBe(false);
  expect(app.speaker.queue.map(({ text }) => text)).toEqual(ALL.slice(0, 3));
  app.leave();
  expect(app.speaker.queue).toEqual([]);
});

test("each block has its own language's voice, and a missing voice is told once", async () => {
  const blocks = [
    paragraph("Hello."),
    ...["pt-BR", "th", "th"].map((language) => ({ ...paragraph("…"), language })),
  ];
  const { reader, speaker, voice } = await reading([section({ blocks })], {
    settings: { voices: { en: "kate" } },
  });
  const voices = { sam: "en-US", kate: "en-GB", joana: "pt-PT", luciana: "pt-BR" };
  voice.installed.setState(
    Object.entries(voices).map(([id, language]) => ({ id, name: id, language })),
    true,
  );
  reader.play(startOf("a"));
  speaker.finish();
  expect(speaker.texts().filter((text) => text.includes("no voice for Thai"))).toHaveLength(1);
  expect(speaker.spoken.slice(-4)).toMatchObject([
    { language: "en-GB", voice: "kate" },
    { language: "pt-BR" },
    { language: "th" },
    { language: "th" },
  ]);
});

test("a formula whose words are English is read by an English voice", async () => {
  const formulas = [{ latex: "x^2", words: "x squared", at: 7, language: "en" }];
  const blocks = [{ type: "paragraph", sentences: [{ text: "Oblicz x squared teraz.", formulas }] }];
  const { reader, speaker } = await reading([section({ blocks, language: "pl" })]);
  reader.play(startOf("a"));
  speaker.finish();
  expect(speaker.spoken.map(({ text, language }) => `${language}:${text}`)).toEqual([
    "pl:Oblicz ",
    "en:x squared",
    "pl: teraz.",
  ]);
});

test("spelling names capitals and spaces, and keeps the place", async () => {
  const { reader, speaker, place } = await reading([section({ blocks: [paragraph("pH 7")] })]);
  reader.cue(startOf("a"));
  reader.spell(place());
  speaker.finish();
  expect(speaker.texts()).toEqual(["p", "capital", "h", "space", "7"]);
  expect(place()).toEqual(startOf("a"));
});

test("reading runs across pages, waits for one that is coming, and names one that is missing", async () => {
  const pages = (second) => [
    section({ blocks: [paragraph("First.")] }),
    section({ id: "b", laterPage: 2, hidden: true, ...second }),
    section({ id: "c", laterPage: 3, hidden: true, blocks: [], notes: ["Not read."] }),
    section({ id: "answer", blocks: [paragraph("An answer.")] }),
  ];
  const { reader, speaker } = await reading(pages({ blocks: [], phase: "awaited" }));
  reader.play(startOf("a"));
  speaker.finish();
  expect(reader.state.getState().playing).toBe(true);
  reader.show(pages({ blocks: [paragraph("Second.")] }));
  speaker.finish();
  expect(speaker.texts()).toEqual(["First.", "Page 2", "Second.", "Page 3", "Not read."]);
});

describe("arriving text", () => {
  const AWAITED = [section({ blocks: [], phase: "awaited" })];
  const BEGUN = [section({ blocks: BLOCKS.slice(0, 1), phase: "growing" })];

  test("with a screen reader and no auto-read, its first sentence is announced at once and the rest at the end", async () => {
    const app = await reading(AWAITED, { settings: { autoRead: false }, conditions: { screenReader: true } });
    app.reader.show(BEGUN);
    app.reader.show([section({ phase: "growing" })]);
    expect(app.screenReader.announced).toEqual(["Cells"]);
    app.reader.show([section()]);
    expect(app.screenReader.announced).toEqual(["Cells", ALL.slice(1).join("\n")]);
    expect(app.speaker.spoken).toEqual([]);
  });

  test("a warning is spoken first, and once", async () => {
    const { reader, speaker } = await reading(AWAITED);
    reader.show([section({ blocks: [], phase: "growing", warnings: ["Cut off."] })]);
    reader.show([section({ phase: "growing", warnings: ["Cut off."] })]);
    reader.show([section({ warnings: ["Cut off."], notes: ["Incomplete."] })]);
    speaker.finish();
    expect(speaker.texts()).toEqual(["Cut off.", ...ALL, "Incomplete."]);
  });

  test("it is not read aloud during a recording", async () => {
    const { reader, speaker, narrator } = await reading(AWAITED);
    narrator.recording = true;
    reader.show(BEGUN);
    narrator.say("No connection");
    expect(speaker.spoken).toEqual([]);
    narrator.alert("5 minutes left");
    expect(speaker.texts()).toEqual(["5 minutes left"]);
  });

  test("an alert interrupts the screen reader", async () => {
    const { narrator, screenReader } = await reading(AWAITED, { conditions: { screenReader: true } });
    const announce = jest.spyOn(screenReader, "announce");
    narrator.alert("5 minutes left");
    expect(announce).toHaveBeenLastCalledWith("5 minutes left", { urgent: true });
  });

  test("the voice waits for an announcement, a notice waits for the voice, and an error pauses it", async () => {
    const { reader, speaker, narrator, screenReader, device } = await reading(AWAITED, {
      conditions: { screenReader: true },
    });
    const announced = async () => settled(screenReader.finish());
    screenReader.slow = true;
    narrator.announce("Answering…");
    reader.show([section()]);
    expect(speaker.spoken).toEqual([]);
    await announced();
    narrator.announce("Answer ready");
    speaker.finish(1);
    narrator.say("No connection");
    expect(speaker.queue).toEqual([]);
    await announced();
    speaker.finish();
    expect(speaker.texts()).toEqual(["Cells", "One.", ...ALL.slice(1)]);
    expect(screenReader.announced).toEqual(["Answering…", "No connection", "Answer ready"]);
    expect(device.overlaps).toEqual([]);
  });
});
