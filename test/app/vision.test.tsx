import { screen } from "@testing-library/react-native";
import { heading, paragraph } from "@/test/fakes/relay";
import { expectLabelledControls, press, renderApp, step } from "@/test/support/renderApp";

const PAGE = [
  paragraph("A worksheet."),
  heading("Fractions"),
  paragraph("Add the halves.", "Show your work."),
];

test("a capture is read from its first sentence, while the rest is still coming", async () => {
  const { relay, speaker, screenReader, device } = await renderApp();
  expectLabelledControls();
  await press("Capture");
  expect(device.system.vibrate).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Describing…")).toBeTruthy();
  await step(() => speaker.finish());
  expect(screenReader.announced).toEqual(["Describing…"]);

  await step(() => relay.last.stream(PAGE, 1));
  expect(speaker.texts()).toEqual(["Photo taken", "A worksheet."]);

  await step(() => relay.last.answer(PAGE));
  await step(() => speaker.finish());
  expect(speaker.texts().slice(1)).toEqual([
    "A worksheet.",
    "Fractions",
    "Add the halves.",
    "Show your work.",
  ]);
  expect(screenReader.announced).toEqual(["Describing…", "Description ready"]);
  expect(screen.getAllByRole("heading", { name: "Fractions" })).toHaveLength(2);
  expect(device.overlaps).toEqual([]);
  expectLabelledControls();
});
