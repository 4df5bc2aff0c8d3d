import { writeReading } from "@/server/services/reading/writeReading";
import { fakeWork } from "@/test/server/support/work";

export const promptIn = (language) => ({ task: "chat", language, system: "", messages: [] });

export const chunksOf = (work) =>
  work.events.filter(({ event }) => event === "message").map(({ data }) => data);

/** Reads an answer that the provider sends in these pieces. */
export async function read(pieces, { language = "en", ...options } = {}) {
  async function complete(_prompt, onText) {
    [pieces].flat().forEach((piece) => onText(piece));
    return { truncated: false };
  }
  const work = fakeWork({ provider: { complete } });
  const reading = await writeReading(work, promptIn(language), options);
  return { ...reading, events: work.events, chunks: chunksOf(work) };
}

export const textsOf = (blocks) => blocks.map(({ sentences }) => sentences.map(({ text }) => text));

export const cellsOf = ({ header, rows }) => [header, ...rows].map((row) => row.map(({ text }) => text));

export const formulasOf = (blocks) =>
  blocks.flatMap(({ sentences }) => sentences).flatMap(({ formulas = [] }) => formulas);
