import { readFile } from "node:fs/promises";
import type { DescribeRequest } from "@/contract/requests";
import type { Reading } from "@/contract/results";
import { writeReading } from "@/server/services/reading/writeReading";
import type { Work } from "@/server/services/work";
import { isBlank } from "./blank";
import { decodePicture, encodeJpeg } from "./picture";
import { describePrompt } from "./prompts";

/** Says that there is nothing to read, in the stream and in the result. */
export function reportBlank(work: Work, page?: number): Reading {
  work.emit({ event: "warning", data: { warning: "blank", ...(page && { page }) } });
  return { text: "", blocks: [], warnings: ["blank"] };
}

export async function describePicture(
  work: Work,
  imagePath: string,
  request: DescribeRequest,
): Promise<Reading> {
  const pixels = await decodePicture(await readFile(imagePath));
  const [jpeg, blank] = await Promise.all([encodeJpeg(pixels), isBlank(pixels)]);
  if (!blank) return writeReading(work, describePrompt(jpeg, request.language));
  await work.meter.refund();
  return reportBlank(work);
}
