import { useImperativeHandle } from "react";
import { createStore } from "zustand/vanilla";
import { storedSettings } from "@/dev/sample/settings";
import { fakeAudio } from "./audio";
import { FakeRelay } from "./relay";
import { FakeStorage } from "./storage";
import { FakeScreenReader, FakeSpeaker } from "./voices";

const CONDITIONS = {
  online: true,
  foreground: true,
  screenReader: false,
  dark: false,
  fontScale: 1,
  boldText: false,
  highContrast: false,
  reduceMotion: false,
};

/** A picture is any file that holds the word "picture", and each copy of it holds the same bytes. */
function fakePictures(storage) {
  return {
    pick: jest.fn(async () => [storage.offer("picture from the gallery")]),
    saves: [],
    async open(uri) {
      const bytes = storage.files.get(uri.replace("file:///", ""));
      if (!bytes.includes("picture")) throw new Error("Could not load the image");
      const save = async (options) => this.saves.push(options) && storage.offer(bytes);
      return { save, release: () => undefined };
    },
  };
}

/**
 * A whole phone. Pass an earlier one's `storage` to launch again. `settings: null` is a first launch.
 * `overlaps` lists whatever began while another voice was speaking.
 */
export function fakeDevice({
  storage = new FakeStorage(),
  settings = {},
  conditions = {},
  languages = ["en-US"],
} = {}) {
  if (settings && !storage.keys.has("settings")) {
    storage.keys.set("settings", storedSettings({ installId: crypto.randomUUID(), ...settings }));
  }
  const state = createStore(() => ({ ...CONDITIONS, ...conditions }));
  const overlaps = [];
  const speaker = new FakeSpeaker((text) => screenReader.speaking.length > 0 && overlaps.push(text));
  const screenReader = new FakeScreenReader((text) => speaker.queue.length > 0 && overlaps.push(text));
  const connection = storage.connect();
  const awake = new Set();
  return {
    ...connection,
    ...{ storage, overlaps, awake, speaker, screenReader },
    relayUrl: "https://relay.test",
    supportEmail: "help@school.test",
    conditions: state,
    transport: new FakeRelay(),
    audio: fakeAudio({ storage, ...connection }),
    pictures: fakePictures(storage),
    camera: {
      permission: jest.fn(async () => "granted"),
      askPermission: jest.fn(async () => "denied"),
      Preview({ ref }) {
        useImperativeHandle(ref, () => ({ shoot: async () => storage.offer("picture from the camera") }));
        return null;
      },
    },
    documents: { pick: jest.fn(async () => null), print: jest.fn(), share: jest.fn(async () => undefined) },
    system: {
      version: "1.2.3",
      languages: () => languages,
      newId: () => crypto.randomUUID(),
      openSettings: jest.fn(async () => undefined),
      copy: jest.fn(async () => undefined),
      vibrate: jest.fn(),
      hideSplash: jest.fn(),
      composeMail: jest.fn(async () => true),
      keepAwake() {
        const hold = {};
        awake.add(hold);
        return () => awake.delete(hold);
      },
    },
  };
}
