/** The microphone, the player and the audio session. */
export interface AudioDevice {
  /** Lets speech be heard with the silent switch on and the screen locked. */
  prepare(): Promise<void>;
}
