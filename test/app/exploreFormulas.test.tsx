import { screen, within } from "@testing-library/react-native";
import { Svg } from "react-native-svg";
import { EQUATION, formulaBlock, LETTER, phrase, SQUARE } from "@/test/fakes/subjectMatter";
import { openAnswer } from "@/test/support/openAnswer";
import { chooseAction, control, expectLabelledControls, press, step, wait } from "@/test/support/renderApp";
import { PALETTES } from "@/theme/palettes";

const pictures = () => screen.queryAllByTestId("formula-picture", { includeHiddenElements: true });
const PROSE = {
  type: "paragraph",
  sentences: [phrase("For ", LETTER, ", ", EQUATION, " and ", SQUARE, ".")],
};
const PROSE_TEXT = "For n, x equals b over 2 a and y squared.";

test("formulas gain pictures and Explore when the answer completes, and keep their elements", async () => {
  const blocks = [formulaBlock(EQUATION), PROSE, { type: "paragraph", sentences: [phrase("Take ", LETTER)] }];
  const { relay } = await openAnswer(null, { screenReader: true });
  await step(() => relay.last.stream(blocks));
  const elements = () => [screen.getByLabelText(EQUATION.words), screen.getByLabelText(PROSE_TEXT)];
  const before = elements();
  expect(screen.getByText(EQUATION.words)).toBeTruthy();
  expect(screen.queryByLabelText("Explore formula")).toBeNull();

  await step(() => relay.last.answer(blocks));
  expect(elements().map((element, at) => element === before[at])).toEqual([true, true]);
  expect(pictures()).toHaveLength(3);
  expect(screen.getAllByLabelText("Explore formula")).toHaveLength(2);
  expectLabelledControls();
});

test("a picture follows the theme, the text size and the reader, and a broken one gives way to words", async () => {
  const broken = { ...SQUARE, picture: { ...SQUARE.picture, svg: "<svg><g></svg>" } };
  const { device, speaker } = await openAnswer([formulaBlock(EQUATION), formulaBlock(broken)]);
  expect(screen.getByText("y squared")).toBeTruthy();
  const { width } = screen.UNSAFE_getByType(Svg).props;
  await step(() => device.conditions.setState({ dark: true, fontScale: 2 }));
  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: width * 2, color: PALETTES.dark.text });

  await press(EQUATION.words, "text");
  expect(speaker.texts()).toEqual([EQUATION.words]);
  expect(within(screen.getByTestId("current-sentence")).getByTestId("formula-picture")).toBeTruthy();
});

test("a screen reader hears each move and each edge, and finds the part in braille", async () => {
  const { screenReader, speaker } = await openAnswer([formulaBlock(EQUATION)], { screenReader: true });
  await press("Explore formula");
  expect(screen.getByHintText("Nemeth braille")).toHaveTextContent(EQUATION.nemeth);
  for (const [button, heard] of [
    ["Step out", "This is the whole formula."],
    ["Next part", "Left side: x"],
    ["Previous part", "Nothing comes before this part."],
    ["Step in", "This has no smaller parts."],
    ["Next part", "Operator: equals"],
    ["Next part", "Right side: b over 2 a"],
    ["Step in", "Numerator: b"],
    ["Next part", "Denominator: 2 a"],
    ["Step in", "Factor 1 of 2: 2"],
    ["Step out", "Denominator: 2 a"],
    ["Next part", "Nothing comes after this part."],
  ]) {
    await press(button);
    expect(screenReader.announced.at(-1)).toBe(heard);
  }
  expect(screen.getByText("Nothing comes after this part.")).toBeTruthy();
  expect(screen.getByHintText("Nemeth braille")).toHaveTextContent("⠼⠆⠁");
  expect(speaker.spoken).toEqual([]);
  expectLabelledControls();
});

test("choosing a part from the list moves the focus to its first part", async () => {
  const { screenReader } = await openAnswer([formulaBlock(EQUATION)], { screenReader: true });
  await press("Explore formula");
  await press("Right side: b over 2 a");
  await wait(500);
  expect(screenReader.announced.at(-1)).toBe("Right side");
  expect(screenReader.focused.at(-1).props.accessibilityLabel).toBe("Numerator: b");
});

test("the app's voice says each part in its own language, and each move cuts the last one short", async () => {
  const { speaker } = await openAnswer([formulaBlock({ ...EQUATION, partsLanguage: "de" })]);
  const queued = () => speaker.queue.map(({ text, language }) => `${language} ${text}`);
  await press("Speak");
  await press("Explore formula");
  expect(queued()).toEqual([]);
  await press("Step in");
  await press("Next part");
  expect(queued()).toEqual(["en Operator:", "de equals"]);
  await press("Close");
  expect(queued()).toEqual([]);
});

test("a paragraph's action explores all of its formulas, and copies the one that the student is in", async () => {
  const { device } = await openAnswer([PROSE], { screenReader: true });
  await chooseAction(screen.getByLabelText(PROSE_TEXT), "Explore formula");
  expect(control("Formula 1 of 2: x equals b over 2 a")).toBeTruthy();
  await press("Next part");
  await press("Step in");
  await press("Copy LaTeX");
  expect(device.system.copy).toHaveBeenCalledWith("y^2");
  expect(screen.getByText("Copied")).toBeTruthy();

  device.system.copy.mockRejectedValue(new Error("No clipboard"));
  await press("Copy LaTeX");
  expect(screen.getByText("Something went wrong. Try again.")).toBeTruthy();
});
