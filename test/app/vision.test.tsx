import { fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { fakeDevice } from "@/test/fakes/device";
import { heading, paragraph } from "@/test/fakes/relay";
import {
  chooseAction,
  control,
  expectLabelledControls,
  press,
  renderApp,
  step,
  type,
} from "@/test/support/renderApp";

const PAGE = [
  paragraph("A worksheet."),
  heading("Fractions"),
  paragraph("Add the halves.", "Show your work."),
];

async function described(blocks = PAGE, options = {}) {
  const app = await renderApp(options);
  await press("Capture");
  await step(() => app.relay.last.answer(blocks));
  await step(() => app.speaker.finish());
  return app;
}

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

test("with the camera denied there is a message and Open Settings, Gallery works, and a later grant is noticed", async () => {
  const device = fakeDevice();
  device.camera.permission.mockResolvedValue("denied");
  const { relay } = await renderApp(device);
  expect(screen.getByText(/needs permission to use the camera/)).toBeTruthy();
  expectLabelledControls();
  await press("Open Settings");
  expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  await press("Gallery");
  expect(relay.last.route).toBe("describe");

  device.camera.permission.mockResolvedValue("granted");
  await press("Back");
  expect(screen.queryByText(/needs permission/)).toBeNull();
  expect(device.camera.askPermission).toHaveBeenCalledTimes(1);
});

test("offline, a capture waits and says so, and Send says No connection and keeps the draft", async () => {
  const { relay, speaker, device } = await renderApp({ conditions: { online: false } });
  await press("Capture");
  await type("Question", "What is 2?");
  await press("Send");
  await step(() => speaker.finish());
  expect(speaker.texts()).toEqual([
    "Photo taken",
    "No connection. Will describe when online",
    "No connection",
  ]);
  expect(control("Send").props.accessibilityState.disabled).toBe(true);
  expectLabelledControls();

  await step(() => device.conditions.setState({ online: true }));
  expect(relay.calls.map(({ route }) => route)).toEqual(["describe"]);
  expect(screen.getByDisplayValue("What is 2?")).toBeTruthy();
});

test("a question of 1,001 characters is refused beside the field, and one of 1,000 is sent", async () => {
  const { relay } = await described();
  await type("Question", "x".repeat(1001));
  await press("Send");
  expect(screen.getAllByText("This is too long. Characters: 1,001. Limit: 1,000.").length).toBeGreaterThan(0);
  expect(relay.calls).toHaveLength(1);
  await type("Question", ` ${"x".repeat(1000)}\n`);
  await press("Send");
  expect(relay.last.request.question).toHaveLength(1000);
});

test("reopening a capture costs nothing, reads nothing, and remembers the place", async () => {
  const { relay, speaker } = await described();
  await chooseAction(screen.getByLabelText("Add the halves. Show your work."), "Read from here");
  await step(() => speaker.finish(1));
  await press("Back");
  await press(/^Fractions/);
  expect(speaker.queue).toEqual([]);
  expect(relay.calls).toHaveLength(1);
  expect(screen.getByTestId("current-sentence")).toHaveTextContent("Show your work.");
  await press("Play");
  expect(speaker.queue.map(({ text }) => text)).toEqual(["Show your work."]);
});

test("the escape gesture silences the voice before it goes back", async () => {
  const { speaker } = await described();
  const escape = () => step(() => fireEvent(control("Retake"), "accessibilityEscape"));
  await press("Speak");
  await escape();
  expect(speaker.queue).toEqual([]);
  await escape();
  expect(screen.queryByRole("button", { name: "Retake" })).toBeNull();
});

if (Platform.OS === "android") {
  test("with TalkBack, the system's Back silences the voice before it goes back", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    const { speaker } = await described(PAGE, { conditions: { screenReader: true } });
    const [, back] = listen.mock.lastCall;
    await press("Speak");
    await step(() => expect(back()).toBe(true));
    expect(speaker.queue).toEqual([]);
    expect(back()).toBe(false);
  });
}

test("Delete asks first, and Cancel keeps the capture", async () => {
  const { device } = await described();
  await press("Delete");
  expectLabelledControls();
  await press("Cancel");
  expect(device.storage.files.size).toBe(3);
  await press("Delete");
  await press("Delete");
  expect(device.storage.files.size).toBe(0);
  expect(screen.getByText(/No captures yet/)).toBeTruthy();
});

test("the photo is zoomed by buttons, and each level is announced", async () => {
  const { screenReader } = await described();
  await press("Photo");
  await press("Zoom in");
  expect(screenReader.announced.at(-1)).toBe("Zoom level 2");
  expectLabelledControls();
});

test("a double-check lists where the readings differ, and never calls one correct", async () => {
  const { relay, speaker } = await described([
    paragraph("A worksheet."),
    { ...paragraph("Take 3 from 11."), language: "es" },
  ]);
  const check = async (sentence) => {
    await press("More");
    await press("Double-check");
    await step(() => relay.last.answer([paragraph("A worksheet."), paragraph(sentence)]));
    await step(() => speaker.finish());
  };
  await check("Take 8 from 11.");
  expect(relay.last.request).toEqual({ language: "en" });
  expect(screen.getByText("First reading: 3. Second reading: 8.")).toBeTruthy();
  expect(speaker.texts().at(-1)).toBe("The two readings differ in 1 place.");
  expectLabelledControls();
  await step(() => fireEvent.press(screen.getAllByRole("button", { name: "Speak" })[0]));
  expect(speaker.queue.at(-1)).toMatchObject({ text: "Take 3 from 11.", language: "es" });
  await press("Stop");
  await check("Take 3 from 11.");
  expect(speaker.texts().at(-1)).toBe("The two readings agree. Both could still have the same mistake.");
});

test("an added page is opened and read, and a question is about the page that is open", async () => {
  const { relay, speaker } = await described();
  await press("More");
  await press("Add page");
  expectLabelledControls();
  await press("Capture");
  await step(() => relay.last.answer([paragraph("The back.")]));
  await step(() => speaker.finish());
  expect(speaker.texts().slice(-2)).toEqual(["Page 2", "The back."]);
  await type("Question", "What is here?");
  await press("Send");
  expect(relay.last.request.description).toBe("The back.");

  await press("Page 2 of 2");
  expectLabelledControls();
  await chooseAction(control("Page 2"), "Move up");
  await press("Page 2");
  expect(screen.getByText("A worksheet.")).toBeTruthy();
  expect(screen.queryByText("What is here?")).toBeNull();
});

test("losing the connection during a retake does not read the old description out as new", async () => {
  const { device, relay, speaker } = await described();
  await press("Retake");
  await press("Capture");
  await step(() => speaker.finish());
  speaker.spoken.length = 0;
  await step(() => device.conditions.setState({ online: false }));
  await step(() => relay.last.drop());
  await step(() => speaker.finish());
  expect(speaker.texts()).toEqual(["No connection. Will describe when online"]);
});
