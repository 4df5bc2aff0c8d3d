import type { AudioDevice } from "./audio";
import type { Camera, Pictures } from "./camera";
import type { FileStore, KeyValueStore } from "./storage";
import type { Conditions, Documents, System, Watched } from "./system";
import type { Transport } from "./transport";
import type { ScreenReader, Speaker } from "./voice";

/** Everything that the app needs of a phone. An entry point builds one and hands it to App. */
export interface Device {
  relayUrl: string;
  supportEmail: string;
  conditions: Watched<Conditions>;
  system: System;
  keyValue: KeyValueStore;
  files: FileStore;
  transport: Transport;
  speaker: Speaker;
  screenReader: ScreenReader;
  camera: Camera;
  pictures: Pictures;
  audio: AudioDevice;
  documents: Documents;
}
