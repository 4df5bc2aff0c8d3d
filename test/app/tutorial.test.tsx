import { screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { control, expectLabelledControls, press, renderApp, step, wait } from "@/test/support/renderApp";

const WELCOME = "Welcome to Desk Robin";
const expectVisionTab = () => expect(control("Vision", "tab")).toBeSelected();

test("a first run reads five pages aloud, ends on Vision, and does not come again", async () => {
  const { device, speaker } = await renderApp({ settings: null });
  for (const [index, title] of [WELCOME, "Vision", "Audio", "Chat", "Settings"].entries()) {
    expect(screen.getByText(`Page ${index + 1} of 5`)).toBeTruthy();
    await step(() => speaker.finish());
    const spoken = speaker.texts().slice(index * 3);
    expect(spoken).toEqual([title, expect.any(String), expect.any(String)]);
    for (const text of spoken) expect(screen.getByText(text)).toBeTruthy();
    expectLabelledControls();
    expect(device.camera.permission).not.toHaveBeenCalled();
    await press(index < 4 ? "Next" : "Finish");
  }
  expectVisionTab();

  screen.unmount();
  await renderApp({ storage: device.storage });
  expectVisionTab();
});

test("turning a page, switching auto-read off and skipping each stop the voice", async () => {
  const { speaker } = await renderApp({ settings: null });
  await press("Next");
  await press("Back");
  expect(speaker.texts()).toEqual([WELCOME, "Vision", WELCOME]);
  await press("Read answers aloud", "switch");
  await press("Next");
  expect(speaker.queue).toEqual([]);
  await press("Speak");
  expect(speaker.queue[0].text).toBe("Vision");
  await press("Skip");
  expect(speaker.queue).toEqual([]);
  expectVisionTab();
});

test("with a screen reader the app's voice is silent, and focus goes to each page's title", async () => {
  const { speaker, screenReader } = await renderApp({ settings: null, conditions: { screenReader: true } });
  expect(control("Read answers aloud", "switch")).not.toBeChecked();
  await wait(500);
  await press("Next");
  await wait(500);
  expect(screenReader.focused.map((view) => view.props.role)).toEqual(["heading", "heading"]);
  expect(speaker.spoken).toEqual([]);
});

test("a full disk does not keep the student in the tutorial", async () => {
  const { device, speaker } = await renderApp({ settings: null });
  void device.storage.sabotage(1, "full");
  await press("Skip");
  expectVisionTab();
  expect(speaker.queue.map(({ text }) => text)).toEqual([expect.stringContaining("could not be saved")]);
});

if (Platform.OS === "android") {
  test("the system's Back turns back a page", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await renderApp({ settings: null });
    await press("Next");
    await step(() => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.getByText(WELCOME)).toBeTruthy();
  });
}
