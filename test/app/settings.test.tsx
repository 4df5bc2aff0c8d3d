import { screen } from "@testing-library/react-native";
import { paragraph } from "@/test/fakes/relay";
import { control, expectLabelledControls, press, renderApp, step, type } from "@/test/support/renderApp";
import { fakeDevice } from "@/test/fakes/device";
import { PALETTES } from "@/theme/palettes";
import { deserialize, serialize } from "@/utils/records/format";
import { settingsSchema } from "@/utils/records/settings";

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await press("Settings", "tab");
  return { ...app, saved: () => deserialize(app.device.storage.keys.get("settings"), settingsSchema) };
}

const radios = () => screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel);

test("a speed plays a sample at its rate, and the switches are saved", async () => {
  const { speaker, saved } = await openSettings();
  expectLabelledControls();
  for (const speed of ["Slow", "Normal", "Fast", "Faster"]) await press(speed, "radio");
  expect(speaker.spoken.map(({ rate }) => rate)).toEqual([0.7, 1, 1.3, 1.6]);
  expect(speaker.queue.map(({ text }) => text)).toEqual(["This is how Desk Robin reads to you."]);
  await press("Read answers aloud", "switch");
  await press("Announce each minute", "switch");
  expect(saved()).toMatchObject({ readingSpeed: "faster", autoRead: false, minuteAnnouncement: false });
});

test("appearance, contrast and reading size apply at once", async () => {
  await openSettings({ conditions: { fontScale: 2 } });
  await press("Appearance, System");
  expectLabelledControls();
  await press("Dark", "radio");
  await press("High contrast", "switch");
  await press("Close");
  expect(control("Appearance, Dark, High contrast")).toBeTruthy();
  expect(screen.getByText("Help")).toHaveStyle({ color: PALETTES.contrastDark.text });

  await press("Reading text size, 100%");
  expectLabelledControls();
  await press("300%", "radio");
  await press("Close");
  await press("Privacy");
  expect(screen.getByText(/There is no account/)).toHaveStyle({ fontSize: 18 * 2 * 3 });
});

test("high contrast that the phone turned on says where to turn it off", async () => {
  await openSettings({ conditions: { highContrast: true } });
  await press("Appearance, System, High contrast");
  expect(control("High contrast", "switch")).toBeChecked();
  expect(control("High contrast", "switch").props.accessibilityHint).toMatch(/the phone's settings/);
});

test("the picker starts with the phone's languages, and announces what a search finds", async () => {
  const { screenReader, saved } = await openSettings({ languages: ["uk-UA", "en-US"] });
  await press("App language, English");
  expectLabelledControls();
  expect(radios()).toHaveLength(36);
  expect(radios().slice(0, 3)).toEqual(["English", "Українська, Ukrainian", "العربية, Arabic"]);
  await type("Search languages", "xyz");
  await type("Search languages", "francais");
  expect(screenReader.announced).toEqual(["No language has that name. Try fewer letters.", "1 language"]);
  expect(control("Français, French", "radio").props.accessibilityLanguage).toBe("fr");
  await press("Français, French", "radio");
  expect(saved()).toMatchObject({ appLanguage: "fr", answerLanguage: null });
  expect(control(undefined, "tab")).toBeSelected();
});

test("answers come in their own language until it is the same as the app's again", async () => {
  const { relay, saved } = await openSettings();
  await press("AI answer language, Same as the app");
  await press("Deutsch, German", "radio");
  await press("Vision", "tab");
  await press("Capture");
  expect(relay.last.request.language).toBe("de");
  await press("Back");
  await press("Settings", "tab");
  await press("AI answer language, German");
  await press("Same as the app", "radio");
  expect(saved().answerLanguage).toBeNull();
});

test("a chosen voice is heard at once, and a language without one says so", async () => {
  const device = fakeDevice({ settings: { answerLanguage: "ta" } });
  device.speaker.installed = [
    { id: "daniel", name: "Daniel", language: "en-GB" },
    { id: "fr-fr-x-frb-local", name: "fr-fr-x-frb-local", language: "fr-FR" },
  ];
  const { speaker, saved } = await openSettings(device);
  await press("Voices");
  expect(control("Tamil, No voice installed").props.accessibilityHint).toMatch(/no voice for Tamil/);
  await press("French, The phone's usual voice");
  expectLabelledControls();
  await press("Voice 1, FR", "radio");
  expect(speaker.spoken).toMatchObject([{ language: "fr-FR", voice: "fr-fr-x-frb-local" }]);
  expect(saved().voices).toEqual({ fr: "fr-fr-x-frb-local" });
  await press("The phone's usual voice", "radio");
  expect(speaker.spoken[1].voice).toBeUndefined();
  expect(saved().voices).toEqual({});
});

test("Contact Support fills in the version, or gives the address without a mail app", async () => {
  const { device, speaker } = await openSettings();
  await press("Contact Support");
  expect(device.system.composeMail).toHaveBeenCalledWith({
    to: "help@school.test",
    subject: "Help with Desk Robin 1.2.3",
    body: "\n\nDesk Robin, version 1.2.3",
  });
  expect(speaker.spoken).toEqual([]);

  device.system.composeMail.mockResolvedValue(false);
  await press("Contact Support");
  expect(speaker.texts()).toEqual(["This phone has no mail app set up. Write to help@school.test"]);
  expectLabelledControls();
  await press("Copy address");
  expect(device.system.copy).toHaveBeenCalledWith("help@school.test");
});

test("the requests left are counted afresh on a new day", async () => {
  jest.setSystemTime(new Date("2027-01-06T23:00:00Z"));
  const device = fakeDevice();
  device.storage.keys.set("usage", serialize({ date: "2027-01-06", aiRequests: 188 }));
  await openSettings(device);
  expect(screen.getByText("AI requests left today: 12 of 200")).toBeTruthy();
  await step(() => device.conditions.setState({ foreground: false }));
  jest.setSystemTime(new Date("2027-01-07T08:00:00Z"));
  await step(() => device.conditions.setState({ foreground: true }));
  expect(screen.getByText("AI requests left today: 200 of 200")).toBeTruthy();
});

test("the privacy page can be heard, until the student leaves it", async () => {
  const { speaker } = await openSettings();
  await press("Privacy");
  await press("Speak");
  expect(speaker.texts()).toEqual(["What stays on your phone"]);
  expectLabelledControls();
  await press("Back");
  expect(speaker.queue).toEqual([]);
});

test("Delete All Data asks first, and then leaves nothing, even during an upload", async () => {
  const { device, relay, speaker, screenReader, saved } = await openSettings();
  const { installId } = saved();
  await press("Vision", "tab");
  await press("Capture");
  await press("Back");
  await press("Settings", "tab");
  await press("Delete All Data");
  expectLabelledControls();
  await press("Cancel");
  expect(device.storage.files.size).toBeGreaterThan(0);

  await press("Delete All Data");
  await press("Delete");
  expect(relay.last.aborted).toBe(true);
  await step(() => relay.last.answer([paragraph("Too late.")]));
  await step(() => speaker.finish());
  expect(screen.getByText("Welcome to Desk Robin")).toBeTruthy();
  expect(screenReader.announced.at(-1)).toBe("All data deleted");
  expect([...device.storage.files.keys(), ...device.storage.keys.keys()]).toEqual(["settings"]);
  expect(saved().installId).not.toBe(installId);
});

test("bold text and reduced motion follow the system", async () => {
  const { device } = await openSettings();
  await press("Delete All Data");
  const warning = () => screen.getByText(/cannot be undone/);
  const sheet = () => screen.UNSAFE_getByType("Modal");
  expect(warning()).toHaveStyle({ fontFamily: "AtkinsonHyperlegible_400Regular" });
  expect(sheet()).toHaveProp("animationType", "fade");
  await step(() => device.conditions.setState({ boldText: true, reduceMotion: true }));
  expect(warning()).toHaveStyle({ fontFamily: "AtkinsonHyperlegible_700Bold" });
  expect(sheet()).toHaveProp("animationType", "none");
});
