import { readFile } from "node:fs/promises";
import type { AskRequest } from "@/contract/requests";
import type { Reading } from "@/contract/results";
import { writeReading } from "@/server/services/reading/writeReading";
import { RelayError } from "@/server/services/relayError";
import type { Work } from "@/server/services/work";
import { decodePicture, encodeJpeg } from "./picture";
import { askPrompt } from "./prompts";

/** A page of an office or text file has no picture, and its description is all that the model sees. */
export async function askAboutPicture(
  work: Work,
  imagePath: string | null,
  request: AskRequest,
): Promise<Reading> {
  if (imagePath === null && !request.description.trim()) {
    throw new RelayError("invalid_request", { message: "Send an image, a description or both." });
  }
  const jpeg =
    imagePath === null ? undefined : await readFile(imagePath).then(decodePicture).then(encodeJpeg);
  return writeReading(work, askPrompt(jpeg, request));
}
