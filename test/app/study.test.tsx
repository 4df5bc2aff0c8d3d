import { screen } from "@testing-library/react-native";
import { heading, paragraph } from "@/test/fakes/relay";
import { madeCard } from "@/test/support/material";
import {
  chooseAction,
  control,
  expectLabelledControls,
  press,
  renderApp,
  step,
  type,
  wait,
} from "@/test/support/renderApp";

const FACTS = ["Mitochondria make most of the ATP.", "Ribosomes build all proteins."];
const CARDS = [
  madeCard("What makes ATP?", "Mitochondria.", FACTS[0]),
  madeCard("What builds proteins?", "Ribosomes.", FACTS[1]),
];
const UNSOURCED = "This answer is not from your material. No source was found for it.";

/** Captures a page and chooses an entry of its menu. `heard` gives what the voice has said since the last call. */
async function study(entry, options?) {
  const app = await renderApp(options);
  const heard = async () => {
    await step(() => app.speaker.finish());
    return app.speaker.spoken.splice(0).map(({ text }) => text);
  };
  await press("Capture");
  await step(() => app.relay.last.answer([heading("Cells"), paragraph(...FACTS)]));
  await heard();
  await press("More");
  await press(entry);
  expectLabelledControls();
  return { ...app, heard };
}

async function withCards(options?, cards = CARDS) {
  const app = await study("Quiz me", options);
  await step(() => app.relay.last.done({ cards }));
  await wait(10);
  expectLabelledControls();
  return app;
}

test("a source shows the page's own words, reads from there, and goes when the page is deleted", async () => {
  const { relay, heard } = await study("Ask about this");
  expect(screen.getByText("Draws on: Cells")).toBeTruthy();
  await press("What are the main points?");
  const quotes = ["RIBOSOMES build all proteins", "Vacuoles store the water."].map((text) => ({
    passage: 0,
    text,
  }));
  await step(() => relay.last.answer([paragraph("Cells have parts.")], { quotes }));
  expect(await heard()).toEqual(["Cells have parts."]);
  expect(screen.getByText("Ribosomes build all proteins")).toBeTruthy();
  expect(screen.queryByText(/Vacuoles/)).toBeNull();
  expectLabelledControls();

  await press("Cells, page 1");
  expect(await heard()).toEqual([FACTS[1]]);
  await press("Delete");
  await press("Delete");
  expect(screen.getByText("Cells have parts.")).toBeTruthy();
  expect(screen.queryByText(/Ribosomes/)).toBeNull();
  await press("Speak");
  expect(await heard()).toContain("A source has been deleted or changed, so its quote is gone.");
  await type("Ask a study question", "And then?");
  await press("Send");
  expect(await heard()).toEqual(["The material for this chat has been deleted."]);
});

test("an answer with no checked source shows and says that it is not from the material", async () => {
  const { relay, heard } = await study("Ask about this");
  await press("Explain the key terms.");
  expect(screen.queryByText(UNSOURCED)).toBeNull();
  const quotes = [{ passage: 0, text: "Ribosomes build 20 proteins." }];
  await step(() => relay.last.answer([paragraph("There are twenty.")], { quotes }));
  expect(await heard()).toEqual(["There are twenty.", UNSOURCED]);
  expect(screen.getByText(UNSOURCED)).toBeTruthy();
  expect(screen.queryByText("Sources")).toBeNull();
});

test("due cards are reviewed offline by ear, and a missed one comes back", async () => {
  const { device, heard } = await withCards();
  await step(() => device.conditions.setState({ online: false }));
  await press("Back");
  await press("Back");
  await press("Chat", "tab");
  await press("2 cards are due");
  expect(await heard()).toEqual(["What makes ATP?"]);
  expect(screen.queryByText("Mitochondria.")).toBeNull();
  for (const [button, said] of [
    ["Again", "Show the answer first."],
    ["Show answer", "Mitochondria."],
    ["Again", "What builds proteins?"],
    ["Show answer", "Ribosomes."],
    ["Got it", "What makes ATP?"],
    ["Show answer", "Mitochondria."],
    ["Again", "What makes ATP?"],
    ["Show answer", "Mitochondria."],
    ["Got it", "Review finished. You know 2 cards."],
  ]) {
    await wait(500);
    await press(button);
    // The second half of a double tap.
    if (button === "Show answer") await press("Got it");
    expect(await heard()).toEqual([said]);
    expectLabelledControls();
  }
  await press("Done");
  expect(control("New Chat")).toBeTruthy();
  expect(screen.queryByText(/due$/)).toBeNull();
});

test("with auto-read off, the screen reader reads each side, and its focus stays on one button", async () => {
  const { screenReader, heard } = await withCards({
    settings: { autoRead: false },
    conditions: { screenReader: true },
  });
  screenReader.announced.length = 0;
  await press("Review");
  expect(screenReader.announced).toEqual([]);
  await wait(1000);
  const button = control("Show answer");
  await press("Show answer");
  expect(control("Got it") === button).toBe(true);
  await press("Got it");
  expect(control("Show answer") === button).toBe(true);
  expect(screenReader.announced).toEqual(["What makes ATP?", "Mitochondria.", "What builds proteins?"]);
  expect(await heard()).toEqual([]);
});

test("cards are added, edited and deleted, and typed text is not lost without a question", async () => {
  const { heard } = await withCards();
  await press("Add a card");
  await type("Question", "What is **DNA**?");
  await press("Save");
  expect(await heard()).toEqual(["Type an answer first."]);
  expectLabelledControls();
  await press("Cancel");
  expect(screen.getByText("Discard your changes?")).toBeTruthy();
  await press("Cancel");
  await type("Answer", "The code.");
  await press("Save");
  expect(control("What is **DNA**?")).toBeTruthy();

  await press("What makes ATP?");
  await type("Question", "Where is ATP made?");
  await press("Save");
  await press("What builds proteins?");
  await press("Delete");
  await press("Delete");
  expect(screen.getByText("2 cards")).toBeTruthy();
  expect(control("Where is ATP made?")).toBeTruthy();
  expect(screen.queryByText("What builds proteins?")).toBeNull();
});

test("a reply that cannot be used is shown and spoken, and Retry makes the cards", async () => {
  const { relay, heard, device } = await study("Quiz me");
  await step(() => relay.last.fail({ error: "provider_failed", reason: "malformed_reply" }));
  expect((await heard()).join()).toContain("The AI's reply could not be used.");
  expectLabelledControls();
  await press("Retry");
  await step(() => relay.last.done({ cards: CARDS }));
  await wait(10);
  expect(screen.getByText("2 cards")).toBeTruthy();

  await press("Back");
  await press("Back");
  await chooseAction(control(/^Cells, Today/), "Delete");
  await press("Delete");
  expect([...device.storage.files.keys()].filter((path) => path.includes("library"))).toEqual([]);
});

test("a card's formula can be explored", async () => {
  const words = "x squared";
  const formulas = [{ latex: "x^2", words, at: 0, parts: [{ role: "base", words: "x" }] }];
  await withCards({}, [
    { ...CARDS[0], answer: [{ type: "formula", sentences: [{ text: words, formulas }] }] },
  ]);
  await press("Review");
  await press("Show answer");
  await press(/^Explore formula/);
  expect(control(/^Base/)).toBeTruthy();
});
