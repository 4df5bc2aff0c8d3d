import { fireEvent, screen, within } from "@testing-library/react-native";
import { APPEAR_MS } from "@/context/focus";
import { sampleStorage } from "@/test/support/library";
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

// A sheet closes by other events on iOS, on Android and in a browser, so these are also tried here.

async function listening() {
  const app = await renderApp({
    conditions: { screenReader: true },
    storage: sampleStorage({ captures: 3 }),
  });
  const focused = async () => {
    await wait(APPEAR_MS);
    return app.screenReader.focused.at(-1).props.accessibilityLabel;
  };
  return { ...app, focused };
}

async function typeNewName() {
  await press(/^Worksheet 1/);
  await press("More");
  await press("Rename");
  await type("Name", "Osmosis");
}

test("after a row's Delete action, focus goes to the next row, or from the last to the one before", async () => {
  const { focused } = await listening();
  for (const [deleted, neighbour] of [
    [/^Worksheet 2/, /^Worksheet 1/],
    [/^Worksheet 1/, /^Worksheet 3/],
  ]) {
    await chooseAction(control(deleted), "Delete");
    await press("Delete");
    expect(await focused()).toMatch(neighbour);
  }
});

test("typed text is given up only after a question, and then focus returns to the screen", async () => {
  const { focused } = await listening();
  await typeNewName();
  await press("Cancel");
  expectLabelledControls();
  await step(() => fireEvent(screen.getByLabelText("Discard your changes?"), "requestClose"));
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Osmosis");
  await press("Cancel");
  await press("Discard");
  expect(screen.queryByLabelText("Name")).toBeNull();
  expect(await focused()).toBe("More");
});

test("a failure in a sheet is shown in that sheet", async () => {
  const { device } = await listening();
  await typeNewName();
  void device.storage.sabotage(1, "fail");
  await press("Save");
  expect(within(screen.getByLabelText("Rename")).getByText(/could not be saved/)).toBeTruthy();
});
