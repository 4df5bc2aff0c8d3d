import { fireEvent, screen } from "@testing-library/react-native";
import { AudioScreen } from "@/app/screens/AudioScreen";
import { removeAudio } from "@/services/lectures/removeAudio";
import { heading, paragraph } from "@/test/fakes/relay";
import { settled } from "@/test/support/launch";
import { launchRecording, transcribed } from "@/test/support/lectures";
import {
  chooseAction,
  control,
  expectLabelledControls,
  press,
  renderApp,
  step,
} from "@/test/support/renderApp";

const bullet = (text) => ({ type: "list", ordered: false, depth: 0, sentences: [{ text }] });

async function onAudioTab(options) {
  const app = await renderApp(options);
  await press("Audio", "tab");
  return { ...app, microphone: app.device.audio.microphone, sounds: app.device.audio.sounds };
}

/** Records two minutes, with a bookmark at 1:12, and stops. */
async function recorded(options) {
  const app = await onAudioTab(options);
  await press("Record");
  await step(() => app.microphone.hear(72));
  await press("Bookmark");
  await step(() => app.microphone.hear(48));
  expect(screen.getByText("2:00")).toBeTruthy();
  expectLabelledControls();
  await press("Stop");
  await step(() => app.speaker.finish());
  return app;
}

async function withTranscript(result = transcribed(), options = {}) {
  const app = await recorded(options);
  await step(() => app.relay.last.done(result));
  return app;
}

test("acceptance check 4: two minutes are recorded and transcribed, and not read out unasked", async () => {
  const { relay, speaker, screenReader } = await recorded({ conditions: { screenReader: true } });
  await step(() => relay.last.upload(0.5));
  expect(control("Uploading…", "progressbar")).toHaveAccessibilityValue({ now: 50 });
  await step(() => relay.last.send("progress", { done: 1, total: 4 }));
  expect(control("Transcribing…", "progressbar")).toHaveAccessibilityValue({ now: 25 });
  expectLabelledControls();

  await step(() => relay.last.done(transcribed()));
  expect(screen.getByText("Cells need energy. Mitochondria supply it.")).toBeTruthy();
  expect(speaker.texts()).toEqual([]);
  expect(screenReader.announced.slice(-3)).toEqual([
    "Recording stopped",
    "Transcribing…",
    "Transcript ready",
  ]);
  expectLabelledControls();
});

test("a recording that is under way shows in the other tabs, until it stops", async () => {
  const { microphone } = await onAudioTab({});
  await press("Record");
  await press("Chat", "tab");
  await step(() => microphone.hear(72));
  expect(screen.getByRole("timer", { name: "Recording, 1 minute" })).toHaveTextContent(/1:12/);
  await press("Audio", "tab");
  await press("Stop");
  await press("Back");
  await press("Chat", "tab");
  expect(screen.queryByRole("timer")).toBeNull();
});

test("with a screen reader, each paragraph of a transcript is one swipe, and plays by an action", async () => {
  await withTranscript(transcribed(), { conditions: { screenReader: true } });
  expect(screen.queryByRole("button", { name: /^Play from/ })).toBeNull();
  expect(screen.getByLabelText(/^Cells need energy/).props.accessibilityActions.at(-1).label).toMatch(
    /^Play from/,
  );
});

test("acceptance check 5: an offline recording waits, and goes by itself", async () => {
  const { relay, device, speaker } = await recorded({ conditions: { online: false } });
  expect(speaker.texts()).toEqual(["Recording stopped", "Will transcribe when online"]);
  expect(relay.calls).toEqual([]);
  await step(() => device.conditions.setState({ online: true }));
  await step(() => relay.last.done(transcribed()));
  await press("Back");
  expect(control(/2 minutes, Transcribed$/)).toBeTruthy();
});

test("acceptance check 6: each style has its own summary, read as it arrives", async () => {
  const { relay, speaker } = await withTranscript();
  await press("Summarize");
  expect(relay.last.request).toMatchObject({
    style: "short",
    text: expect.stringContaining("due on Friday"),
  });
  const short = [bullet("Cells use ATP."), bullet("Report on Friday.")];
  await step(() => relay.last.stream(short, 1));
  expect(speaker.texts().at(-1)).toBe("Cells use ATP.");
  await step(() => relay.last.answer(short));

  await press("Detailed", "radio");
  expect(speaker.queue).toEqual([]);
  await press("Summarize");
  await step(() => relay.last.answer([heading("Energy"), paragraph("A longer account.")]));
  expect(screen.getByText("A longer account.")).toBeTruthy();
  await press("Short", "radio");
  expect(screen.getByText("Report on Friday.")).toBeTruthy();
  expect(speaker.queue).toEqual([]);
  expectLabelledControls();
});

test.each(["microphone", "notification"])("a refused %s is explained, with Open Settings", async (what) => {
  const { microphone, speaker, device } = await onAudioTab();
  microphone.refuses = what === "microphone" ? what : "notifications";
  await press("Record");
  expect(speaker.texts()).toEqual([expect.stringContaining(what)]);
  expect(screen.getByText(speaker.texts()[0])).toBeTruthy();
  expectLabelledControls();
  await press("Open Settings");
  expect(device.system.openSettings).toHaveBeenCalled();
});

test("the audio plays from a paragraph or a bookmark, and takes turns with the voice", async () => {
  const { sounds, speaker } = await withTranscript();
  await chooseAction(screen.getByLabelText("The report is due on Friday."), "Play from 1:10");
  const [sound] = sounds;
  expect(sound).toMatchObject({ playing: true, positionSec: 70 });
  await step(() => sound.advance(5));
  await press("Back 15 seconds");
  await press("Audio speed, 1×");
  expect(sound).toMatchObject({ playing: true, positionSec: 60, rate: 1.25 });

  const slider = screen.getByLabelText("Position");
  await step(() => fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "decrement" } }));
  expect(slider).toHaveAccessibilityValue({ text: "50 seconds of 2 minutes" });
  expect(sound.positionSec).toBe(50);

  await press("Speak");
  expect(sound.playing).toBe(false);
  await press("Bookmarks");
  expectLabelledControls();
  await press("Play from 1:12");
  expect(sound).toMatchObject({ playing: true, positionSec: 72 });
  expect(speaker.queue).toEqual([]);

  await step(() => sound.report("interrupted"));
  expect(control("Play audio")).toBeTruthy();
  await step(() => sound.advance(1));
  expect(control("Pause audio")).toBeTruthy();
  await step(() => sound.finish());
  expect(sound).toMatchObject({ playing: false, positionSec: 0 });
  await press("Back");
  expect(sounds).toMatchObject([{ released: true }]);
});

test("a gap is spoken, can be played, and is named by the summary", async () => {
  const gap = "0:10 to 1:10 not transcribed";
  const { sounds, speaker, relay } = await withTranscript(transcribed({ gaps: [{ start: 10, end: 70 }] }));
  expect(speaker.texts().at(-1)).toBe(gap);
  await press(gap);
  expect(sounds).toMatchObject([{ playing: true, positionSec: 10 }]);
  await press("Summarize");
  await step(() => relay.last.answer([bullet("Cells use ATP.")]));
  await step(() => speaker.finish());
  expect(speaker.texts().slice(-2)).toEqual(["Cells use ATP.", gap]);
  await press("Retry");
  expect(relay.last.route).toBe("transcribe");
});

test("where no speech was found, the student can name the language and try again", async () => {
  const { speaker, relay } = await withTranscript(transcribed({ segments: [], language: null }));
  expect(speaker.texts().at(-1)).toBe("No speech was found");
  expect(control("Summarize")).toBeDisabled();
  await press("More");
  await press("Transcribe again");
  expectLabelledControls();
  await press("Tamil");
  expect(relay.last.request).toEqual({ language: "ta" });
});

test.each([
  ["cues the audio", { play: false, removed: false }, [], []],
  ["plays the audio", { play: true, removed: false }, [{ playing: true, positionSec: 4 }], []],
  ["is read aloud once the audio is gone", { play: true, removed: true }, [], ["Mitochondria supply it."]],
])("a link to a sentence %s", async (_, { play, removed }, played, spoken) => {
  const earlier = await launchRecording();
  await earlier.hear(120);
  const { id } = await earlier.recorder.stop();
  await settled();
  earlier.relay.last.done(transcribed());
  await settled();
  if (removed) await removeAudio(earlier, id);

  const { sounds, speaker } = await onAudioTab({ storage: earlier.storage });
  const { navigation } = screen.UNSAFE_getByType(AudioScreen).props;
  const place = { section: "transcript", block: 0, sentence: 1 };
  await step(() => navigation.navigate("Recording", { id, place, play }));
  expect(sounds).toMatchObject(played);
  expect(speaker.texts()).toEqual(spoken);
  const shown = removed ? "The audio was removed. The text is kept." : "0:04";
  expect(screen.getByText(shown, { includeHiddenElements: true })).toBeTruthy();
  expectLabelledControls();
});
