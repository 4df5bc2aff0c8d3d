import { screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { SQUARE, tableBlock, tableOf } from "@/test/fakes/subjectMatter";
import { openAnswer } from "@/test/support/openAnswer";
import { chooseAction, control, expectLabelledControls, press, step, wait } from "@/test/support/renderApp";

const SHAPES = tableBlock(
  tableOf(
    [
      ["Shape", "Sides", "Area"],
      ["Square", 4, SQUARE],
      ["Circle", "", 3],
    ],
    { caption: "Shapes" },
  ),
);
const CIRCLE = "Circle, Sides: blank, Area: 3";

test("a table gives its caption and size, then a swipe for each row, and the reader's row is lit", async () => {
  const { speaker } = await openAnswer([SHAPES]);
  expect(control(CIRCLE, "text")).toBeTruthy();
  await press("Shapes Table, 2 rows, 3 columns.", "text");
  await step(() => speaker.finish(3));
  expect(speaker.texts().at(-1)).toBe("Square, Sides: 4, Area: y squared");
  expect(screen.getByTestId("current-sentence")).toHaveTextContent("Square4");
  expectLabelledControls();
});

test("at large text, each row is a card that names its cells", async () => {
  await openAnswer([SHAPES], { fontScale: 2 });
  expect(control(CIRCLE, "text")).toHaveTextContent("CircleSidesblankArea3");
});

test("Explore moves by cell, row or column, and says each edge", async () => {
  const { screenReader } = await openAnswer([SHAPES], { screenReader: true });
  await chooseAction(control(CIRCLE, "text"), "Explore table");
  expect(control("Circle, Sides: blank. Row 2 of 2, column 2 of 3")).toBeTruthy();
  for (const [name, heard, role] of [
    ["Next row", "This is the last row."],
    ["Next column", "Circle, Area: 3"],
    ["Next column", "This is the last column."],
    ["Row", CIRCLE, "radio"],
    ["Previous row", "Square, Sides: 4, Area: y squared"],
    ["Previous row", "This is the first row."],
    ["Previous column", "Square, Sides: 4"],
    ["Column", "Sides. Square: 4; Circle: blank", "radio"],
    ["Previous column", "Shape. Square; Circle"],
    ["Previous column", "This is the first column."],
    ["Next row", "Shape: Circle"],
  ]) {
    await press(name, role);
    expect(screenReader.announced.at(-1)).toBe(heard);
    expect(screen.getByText(heard)).toBeTruthy();
  }
  expectLabelledControls();
});

test("a cell's formula is explored in a sheet inside the table's", async () => {
  const { screenReader } = await openAnswer([SHAPES], { screenReader: true });
  await press("Explore table");
  await press("Next column");
  await press("Explore formula");
  await press("Step in");
  expect(screenReader.announced.at(-1)).toBe("Base: y");
  const outer = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props["aria-label"] === "Table");
  expect(within(outer).getByHintText("Nemeth braille")).toHaveTextContent("⠽");
});

test("a long table is drawn in steps, as the student or the reader reaches them", async () => {
  const days = Array.from({ length: 500 }, (_, day) => [`Day ${day + 1}`, day]);
  const { speaker, screenReader } = await openAnswer([tableBlock(tableOf([["When", "Rain"], ...days]))]);
  expect(screen.getAllByLabelText(/^Day/)).toHaveLength(30);
  await press("Show more rows");
  await wait(500);
  expect(screenReader.focused.at(-1).props.accessibilityLabel).toBe("Day 31, Rain: 30");

  await press("Day 60, Rain: 59", "text");
  await step(() => speaker.finish(1));
  expect(screen.getByTestId("current-sentence")).toHaveTextContent("Day 6160");
});
