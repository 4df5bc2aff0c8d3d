import { TITLE_LENGTH } from "@/constants/titles";
import { LIMITS } from "@/contract/limits";
import { plainText } from "@/contract/plainText";
import type { Core } from "@/services/core";
import { defineJob } from "@/services/jobs/handler";
import { improvesOn, savedTextOf } from "@/services/jobs/live";
import { pathOf, type Folder } from "@/services/library/folder";
import { cutText } from "@/utils/cutText";
import { AppError } from "@/utils/failure";
import { pageOf, type Capture } from "@/utils/records/capture";
import { savedTextSchema, type SavedText } from "@/utils/records/shared";
import { trimTitle } from "@/utils/titles";

function found<Value>(value: Value | null | undefined): Value {
  if (!value) throw new AppError("gone");
  return value;
}

const questionOf = ({ body }: Capture, id: string) => found(body.questions.find((qa) => qa.id === id));

/** A damaged text counts as none, so that it can be asked for again. */
const textIn = (folder: Folder, name: string | null) =>
  name ? folder.read(name, savedTextSchema).catch(() => null) : null;

const asContext = (text: SavedText | null) => cutText(plainText(text?.blocks ?? []), LIMITS.contextChars);

function titleFrom({ blocks }: SavedText): string {
  // A description opens by naming the kind of material, and the page's own words come after that.
  const block = blocks.find(({ type }) => type === "heading") ?? blocks[1] ?? blocks[0];
  return trimTitle(
    block?.type === "heading" ? plainText([block]) : (block?.sentences[0]?.text ?? ""),
    TITLE_LENGTH,
  );
}

export const describeJob = ({ library }: Core) =>
  defineJob<"capture">({
    atOnce: 3,
    async run({ ref, subject, language, call }) {
      const { retake, image } = found(pageOf(await library.load(ref), subject));
      const file = pathOf(ref, found(retake ?? image));
      const text = savedTextOf(await call("describe", { language }, { file }), language);
      return async (capture, folder) => {
        const page = found(pageOf(capture, subject));
        const description = await folder.write(text);
        Object.assign(page, {
          description,
          image: retake ?? image,
          retake: null,
          check: null,
          failure: undefined,
        });
        if (page === capture.body.pages[0]) capture.title ||= titleFrom(text);
      };
    },
    keep: (subject, partial) => async (capture, folder) => {
      const page = found(pageOf(capture, subject));
      if (partial && !page.retake && improvesOn(partial, await textIn(folder, page.description))) {
        page.description = await folder.write(partial);
      }
    },
  });

export const askJob = ({ library }: Core) =>
  defineJob<"capture">({
    atOnce: 2,
    async run({ ref, subject, language, call }) {
      const { image, ...request } = await library.view(ref, async (capture, folder) => {
        const { questions } = capture.body;
        const asked = questionOf(capture, subject);
        const page = found(pageOf(capture, asked.pageId));
        const earlier = questions
          .slice(0, questions.indexOf(asked))
          .filter((qa) => qa.pageId === page.id && qa.answer);
        const history = await Promise.all(
          earlier.slice(-LIMITS.historyPairs).map(async ({ question, answer }) => ({
            question,
            answer: asContext(await textIn(folder, answer)),
          })),
        );
        const description = asContext(await textIn(folder, page.description));
        return { image: page.image, description, history, question: asked.question, language };
      });
      const reading = await call("ask", request, { file: image ? pathOf(ref, image) : undefined });
      return async (capture, folder) => {
        questionOf(capture, subject).answer = await folder.write(savedTextOf(reading, language));
      };
    },
    keep: (subject, partial) => async (capture, folder) => {
      const asked = questionOf(capture, subject);
      if (partial && improvesOn(partial, await textIn(folder, asked.answer)))
        asked.answer = await folder.write(partial);
    },
  });

/** Reads the page afresh, with no sight of the first reading, and keeps where the two differ. */
export const doubleCheckJob = ({ library }: Core) =>
  defineJob<"capture">({
    atOnce: 2,
    async run({ ref, subject, call }) {
      const { image, first } = await library.view(ref, async (capture, folder) => {
        const page = found(pageOf(capture, subject));
        return {
          image: found(page.image),
          first: await folder.read(found(page.description), savedTextSchema),
        };
      });
      const second = await call("describe", { language: first.language }, { file: pathOf(ref, image) });
      if (second.truncated) throw new AppError("dropped");
      const { compareReadings } = await import("@/utils/compareReadings");
      return async (capture, folder) => {
        found(pageOf(capture, subject)).check = await folder.write(
          compareReadings(first.blocks, second.blocks),
        );
      };
    },
  });
