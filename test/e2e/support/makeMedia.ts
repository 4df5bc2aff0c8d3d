import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { CAMERA_FILE, MICROPHONE_FILE } from "./mediaFiles";
import { printedPage } from "./printedPage";

const ffmpeg = (args, input?) => execFileSync("ffmpeg", ["-v", "error", "-y", ...args], { input });

/** What the fake camera sees, and what the fake microphone hears: a wavering voice-like tone, with pauses. */
export default async function makeMedia() {
  mkdirSync(path.dirname(CAMERA_FILE), { recursive: true });
  // Few frames a second, and nothing to decode, or the preview would take a core.
  const page = await printedPage().png().toBuffer();
  ffmpeg(["-framerate", "4", "-i", "-", "-pix_fmt", "yuv420p", CAMERA_FILE], page);
  const voice = "0.5*sin(2*PI*(220*t+12*sin(2*PI*1.3*t)))*abs(sin(2*PI*2*t))*lt(mod(t,3),2.4)";
  ffmpeg(["-f", "lavfi", "-i", `aevalsrc='${voice}':d=12`, MICROPHONE_FILE]);
}
