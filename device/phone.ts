import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Device } from "@/services/device/device";
import { createAudio } from "./audio";
import { camera } from "./camera";
import { watchAccessibility, watchConditions } from "./conditions";
import { createDocuments } from "./documents";
import { files as phoneFiles } from "./files";
import { pictures } from "./pictures";
import { screenReader } from "./screenReader";
import { createSpeaker } from "./speaker";
import { holdSplash, system } from "./system";
import { createTransport } from "./transport";

export type Addresses = Pick<Device, "relayUrl" | "supportEmail">;

/** The real adapters, built on the given files and conditions. */
export const realAdapters = (base: Addresses & Pick<Device, "files" | "conditions">): Device => ({
  ...base,
  system,
  keyValue: AsyncStorage,
  transport: createTransport(base.files),
  speaker: createSpeaker(),
  screenReader,
  camera,
  pictures,
  audio: createAudio(base.files),
  documents: createDocuments(base.files),
});

export async function openPhone(addresses: Addresses): Promise<Device> {
  holdSplash();
  const conditions = watchConditions(addresses.relayUrl);
  await watchAccessibility(conditions);
  return realAdapters({ ...addresses, conditions, files: phoneFiles });
}
