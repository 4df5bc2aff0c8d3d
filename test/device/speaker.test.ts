import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { createSpeaker } from "@/device/speaker";
import { settled } from "@/test/support/launch";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(), getAvailableVoicesAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB" }] }));

const VOICES = [
  { identifier: "pt-pt-local", name: "Joana", language: "pt-PT" },
  { identifier: "pt-br-network", name: "Online", language: "pt-BR" },
  { identifier: "pt-br-local", name: "Luciana", language: "pt-BR" },
];
const utterance = (details = {}) => ({
  text: "Hello",
  rate: 1.3,
  language: "en-GB",
  onEnd: jest.fn(),
  ...details,
});

beforeEach(() => {
  jest.clearAllMocks();
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES);
});

test.each([
  [{ language: "en-GB" }, {}],
  [{ language: "de-DE" }, { language: "de" }],
  [{ language: "pt-BR" }, { language: "pt", voice: "pt-br-local" }],
  [
    { language: "en-AU", voice: "karen" },
    { language: "en", voice: "karen" },
  ],
])("%j is asked for in a way that the platform understands", async (asked, onAndroid) => {
  createSpeaker().speak(utterance(asked));
  await settled();
  const [text, { language, voice, rate }] = Speech.speak.mock.lastCall;
  expect([text, rate]).toEqual(["Hello", 1.3]);
  expect({ language, voice }).toEqual(Platform.OS === "android" ? onAndroid : asked);
});

test("what is stopped while the engine starts is never spoken, and the rest keeps its order", async () => {
  const speaker = createSpeaker();
  speaker.speak(utterance({ text: "Stopped" }));
  speaker.stop();
  speaker.speak(utterance({ text: "One" }));
  speaker.speak(utterance({ text: "Two" }));
  await settled();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(["One", "Two"]);
});

test("an engine that cannot list its voices still speaks, and tells how it ended", async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error("Unable to get voices"));
  const spoken = utterance();
  createSpeaker().speak(spoken);
  await settled();
  for (const callback of ["onDone", "onStopped", "onError"]) Speech.speak.mock.lastCall[1][callback]();
  expect(spoken.onEnd.mock.calls.flat()).toEqual(["done", "stopped", "failed"]);
});

test("voices that work over the network are not offered", async () => {
  expect((await createSpeaker().voices()).map(({ id }) => id)).toEqual(["pt-pt-local", "pt-br-local"]);
});
