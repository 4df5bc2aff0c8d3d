import { screen } from "@testing-library/react-native";
import { figureBlock, tableOf } from "@/test/fakes/subjectMatter";
import { openAnswer } from "@/test/support/openAnswer";
import { control, expectLabelledControls, press, step } from "@/test/support/renderApp";

const CHART = figureBlock(
  tableOf(
    [
      ["Week", "Sun", "Shade", "Rain"],
      [1, 2, 2, "1–2"],
      [2, 9, 3, "3"],
      [3, 5, 4, "4"],
    ],
    { estimated: true },
  ),
);
const EXTREMES = "Lowest: 2, Week: 1. Highest: 9, Week: 2";

test("a figure is one line, then its description, then data that is marked as estimated", async () => {
  const { screenReader } = await openAnswer([CHART], { screenReader: true });
  expect(control("Figure. A line graph.", "text")).toBeTruthy();
  expect(control("It rises. Then it falls.", "text")).toBeTruthy();
  expect(screen.getAllByLabelText(/^Play the graph/)).toHaveLength(2);
  expect(screen.getByText("Some values are not clear as numbers, so they have no tone.")).toBeTruthy();

  await press("Show data");
  expect(screenReader.announced.at(-1)).toBe(
    "Table, 3 rows, 4 columns. These values are estimated from the chart.",
  );
  expect(screen.getByText("These values are estimated from the chart.")).toBeTruthy();
  expectLabelledControls();
  await press("2, Sun: 9, Shade: 3, Rain: 3", "text");
  expect(screen.getByText("2, Sun: 9")).toBeTruthy();
});

test("the tone is followed by the lowest and highest points, and its file is removed", async () => {
  const { device, speaker } = await openAnswer([CHART]);
  await press("Play the graph: Sun");
  const [sound] = device.audio.sounds;
  expect(sound.playing).toBe(true);
  expect(speaker.spoken).toEqual([]);
  expectLabelledControls();

  await step(() => sound.finish());
  await step(() => speaker.finish());
  expect(speaker.texts().join(" ")).toBe(EXTREMES);
  expect(screen.getByText(EXTREMES)).toBeTruthy();
  expect(control("Play the graph: Sun")).toBeTruthy();
  expect(await device.files.list("cache")).toEqual([]);
});

test.each(["Stop", "Back", "Speak", "Play the graph: Shade"])(
  "%s ends the tone, and no points follow",
  async (button) => {
    const { device, speaker } = await openAnswer([CHART]);
    await press("Play the graph: Sun");
    await press(button);
    const [sound] = device.audio.sounds;
    expect(sound.released).toBe(true);
    expect(speaker.texts()).not.toContain("Lowest:");
    expect(await device.files.size(sound.path)).toBeNull();
  },
);

test("a full phone says why there is no tone", async () => {
  const { device, speaker } = await openAnswer([CHART]);
  jest.spyOn(device.files, "write").mockRejectedValue(new Error("No space left"));
  await press("Play the graph: Sun");
  expect(speaker.texts()).toEqual([expect.stringContaining("storage may be full")]);
  expect(control("Play the graph: Sun")).toBeTruthy();
});
