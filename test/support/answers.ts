import { pagesIn } from "@/contract/pageRanges";
import { plainText } from "@/contract/plainText";
import { requestJob } from "@/services/jobs/request";
import { paragraph } from "@/test/fakes/relay";
import { itemsOf } from "./audit";
import { settled } from "./launch";
import { transcribed } from "./lectures";
import { madeCard } from "./material";

export const DOCUMENT_PAGES = [1, 2, 3];

export const answerAbout = (topic) => [
  paragraph(`This is about ${topic}.`, "There is more.", "That is all."),
];

export const pagesAsked = ({ request }) =>
  request.pages ? pagesIn(request.pages, DOCUMENT_PAGES.length) : DOCUMENT_PAGES;

export function topicOf({ storage }, { route, request, file }) {
  if (route === "describe") return String(storage.files.get(file.path));
  return request.question ?? request.style ?? request.messages?.at(-1).text;
}

/** Sends one more sentence of an answer, or one more page of a document, whose number it then returns. */
export function answerInPart(app, call) {
  const topic = topicOf(app, call);
  if (topic) call.stream(answerAbout(topic), call.streamed + 1);
  if (call.route !== "readDocument") return undefined;
  const pages = pagesAsked(call);
  if (call.streamed === 0) call.send("document", { pageCount: DOCUMENT_PAGES.length, pages });
  const number = pages[call.streamed++];
  const blocks = answerAbout(`page ${number}`);
  if (number) call.send("page", { number, blocks, text: plainText(blocks), image: btoa(`page ${number}`) });
  return number;
}

/** Answers as a working relay would, with words that tell which request they belong to. */
export function answerInFull(app, call) {
  call.send("usage", { left: 100, resetsAt: "2030-01-01T00:00:00.000Z" });
  if (call.route === "transcribe") {
    const text = `This is lecture ${call.file.path.split("/")[2]}.`;
    return call.done(transcribed({ segments: [{ start: 0, end: 2, text }] }));
  }
  if (call.route === "quiz") {
    const [quote] = call.request.passages[0].text.split(".");
    return call.done({ cards: [madeCard("What comes first?", quote, quote)] });
  }
  if (call.route !== "readDocument") return call.answer(answerAbout(topicOf(app, call)));
  while (answerInPart(app, call));
  call.done({ text: "", pageCount: DOCUMENT_PAGES.length, pages: [] });
}

export async function answerAll(app) {
  app.device.conditions.setState({ online: true, foreground: true });
  for (await settled(); app.relay.open.length > 0; await settled()) answerInFull(app, app.relay.open[0]);
}

/** Taps every Retry, and answers. */
export async function retryAll(app) {
  for (const item of await itemsOf(app)) {
    for (const { type, subject } of item.jobs) await requestJob(app, item, type, subject);
  }
  await answerAll(app);
}
