import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { CAMERA_FILE, MICROPHONE_FILE } from "./mediaFiles";
import { printedPage } from "./printedPage";

/** What the fake camera sees, and what the fake microphone hears: a wavering voice-like tone, with pauses. */
export default async function makeMedia() {
  mkdirSync(path.dirname(CAMERA_FILE), { recursive: true });
  writeFileSync(CAMERA_FILE, await printedPage().jpeg({ quality: 92 }).toBuffer());
  const voice = "0.5*sin(2*PI*(220*t+12*sin(2*PI*1.3*t)))*abs(sin(2*PI*2*t))*lt(mod(t,3),2.4)";
  execFileSync("ffmpeg", [
    "-v",
    "error",
    "-y",
    "-f",
    "lavfi",
    "-i",
    `aevalsrc='${voice}':d=12`,
    MICROPHONE_FILE,
  ]);
}
