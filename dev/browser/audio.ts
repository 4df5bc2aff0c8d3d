import type { AudioDevice } from "@/services/device/audio";
import type { Device } from "@/services/device/device";

export const browserAudio = ({ audio }: Device): AudioDevice => audio;
