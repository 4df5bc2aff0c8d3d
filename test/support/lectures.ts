import { pathOf } from "@/services/library/folder";
import { launch, settled } from "./launch";

const SEGMENTS = [
  { start: 1, end: 4, text: "Cells need energy." },
  { start: 4, end: 9, text: "Mitochondria supply it." },
  { start: 70, end: 75, text: "The report is due on Friday." },
];

/** What the relay makes of a two-minute lecture: two paragraphs. */
export const transcribed = ({ segments = SEGMENTS, ...more } = {}) => ({
  text: segments.map(({ text }) => text).join(" "),
  language: "en",
  segments,
  durationSec: 120,
  ...more,
});

export const recordingsOf = ({ library }) =>
  Promise.all(library.catalog.shelves.recording.map((entry) => library.load(entry)));

export const audioOf = ({ storage }, recording) => storage.files.get(pathOf(recording, recording.audioPath));

/** Launches the app without its screens, and starts recording. It needs Jest's fake timers. */
export async function launchRecording(options = {}) {
  const app = await launch(options);
  const { recorder } = app.lectures;
  const { microphone } = app.device.audio;
  expect(await recorder.start()).toBeNull();
  return {
    ...app,
    recorder,
    microphone,
    announced: app.device.screenReader.announced,
    async hear(seconds, levelDb?) {
      microphone.hear(seconds, levelDb);
      await settled();
    },
    async wait(ms) {
      await jest.advanceTimersByTimeAsync(ms);
      await settled();
    },
  };
}
