import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { request } from "node:http";
import { PDFDocument } from "@cantoo/pdf-lib";
import { createParser } from "eventsource-parser";
import sharp from "sharp";
import { HEADERS, type RouteName, ROUTES } from "@/contract/routes";

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
export const PASSAGE = {
  id: 3,
  label: "Cell biology, 12:40",
  text: "Mitochondria make most of the cell's energy.",
};

/** Bars stand for lines of print, so that no font is needed. */
export function pagePhoto() {
  const bars = [40, 90, 140, 190, 240].map((y) => `<rect x="30" y="${y}" width="240" height="12"/>`).join("");
  const svg = `<svg width="300" height="400"><rect width="300" height="400" fill="white"/>${bars}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function scannedPdf(pages: number) {
  const pdf = await PDFDocument.create();
  const scan = await pdf.embedJpg(new Uint8Array(await pagePhoto()));
  for (let page = 0; page < pages; page += 1) pdf.addPage([scan.width, scan.height]).drawImage(scan);
  return Buffer.from(await pdf.save());
}

let madeSound: Buffer | undefined;
const SOUND = "-v error -f lavfi -i sine=duration=3,tremolo=f=3:d=1,volume=4 -f adts -";
export const sound = () => (madeSound ??= execFileSync("ffmpeg", SOUND.split(" ")));

const USUAL = {
  describe: { file: pagePhoto },
  ask: { file: pagePhoto, fields: { question: "What is this?" } },
  transcribe: { file: sound },
  summarize: { fields: { text: PASSAGE.text, style: "medium" } },
  chat: { fields: { messages: [{ role: "user", text: "Explain photosynthesis" }] } },
  readDocument: { file: () => Buffer.from(PASSAGE.text) },
  quiz: { fields: { passages: [{ ...PASSAGE, cards: 1 }] } },
};

export interface Ask {
  installId?: string;
  stream?: boolean;
  fields?: object;
  file?: Buffer | null;
  fileName?: string;
  body?: BodyInit;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

async function bodyOf(route: RouteName, { fields, file, fileName = "upload" }: Ask) {
  const all = { ...USUAL[route].fields, ...fields };
  const { upload } = ROUTES[route];
  if (!upload) return new Blob([JSON.stringify(all)], { type: "application/json" });
  const form = new FormData();
  if (file !== null) form.set(upload.field, new Blob([file ?? (await USUAL[route].file())]), fileName);
  for (const [name, value] of Object.entries(all)) form.set(name, value);
  return form;
}

/** Sends a valid request to a route, but for what `ask` changes. */
export async function send(url: string, route: RouteName, ask: Ask = {}) {
  return fetch(url + ROUTES[route].path, {
    method: "POST",
    headers: {
      [HEADERS.installId]: ask.installId ?? randomUUID(),
      ...(ask.stream && { Accept: "text/event-stream" }),
      ...ask.headers,
    },
    body: ask.body ?? (await bodyOf(route, ask)),
    signal: ask.signal,
  });
}

/** Reads the whole answer. `body` is the JSON, or a stream's last data. */
export async function post(url: string, route: RouteName, ask?: Ask) {
  const response = await send(url, route, ask);
  const { status, headers } = response;
  const text = await response.text();
  const events = [];
  createParser({ onEvent: ({ event, data }) => events.push({ event, data: JSON.parse(data) }) }).feed(text);
  const body = headers.get("content-type")?.includes("json") ? JSON.parse(text) : events.at(-1)?.data;
  const usage = events.find(({ event }) => event === "usage");
  const left = usage?.data.left ?? Number(headers.get(HEADERS.requestsLeft) ?? NaN);
  return { status, headers, text, events, body, left };
}

/** Starts a form and leaves it unfinished. `answer` is the response, or the error of a dropped connection. */
export function beginUpload(url: string, route: RouteName, headers: object = {}, bytes = "the start") {
  const req = request(url + ROUTES[route].path, {
    method: "POST",
    agent: false,
    headers: {
      [HEADERS.installId]: randomUUID(),
      "Content-Type": "multipart/form-data; boundary=b",
      ...headers,
    },
  });
  const answer = new Promise((resolve) => req.on("response", resolve).on("error", resolve));
  const field = ROUTES[route].upload?.field;
  req.write(`--b\r\nContent-Disposition: form-data; name="${field}"; filename="upload"\r\n\r\n${bytes}`);
  return { req, answer };
}
