import { TITLE_LENGTH } from "@/constants/titles";
import { LIMITS } from "@/contract/limits";
import { plainText } from "@/contract/plainText";
import type { Core } from "@/services/core";
import { defineJob } from "@/services/jobs/handler";
import { improvesOn, requireNoWorse, savedTextOf } from "@/services/jobs/live";
import { pathOf } from "@/services/library/folder";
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
        const old = await folder.text(page.description);
        // Part of a new photo's text is worth more than all of a bad one's.
        requireNoWorse({ ...text, truncated: text.truncated && !retake }, old);
        const description = await folder.write(text);
        Object.assign(page, {
          description,
          image: retake ?? image,
          retake: null,
          check: null,
          failure: undefined,
        });
        const named = capture.title !== "" && capture.title !== (old && titleFrom(old));
        if (page === capture.body.pages[0] && !named) capture.title = titleFrom(text);
      };
    },
    keep: (subject, partial) => async (capture, folder) => {
      const page = found(pageOf(capture, subject));
      if (partial && !page.retake && improvesOn(partial, await folder.text(page.description))) {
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
            answer: asContext(await folder.text(answer)),
          })),
        );
        const description = asContext(await folder.text(page.description));
        return { image: page.image, description, history, question: asked.question, language };
      });
      const reading = await call("ask", request, { file: image ? pathOf(ref, image) : undefined });
      return async (capture, folder) => {
        const asked = questionOf(capture, subject);
        const answer = savedTextOf(reading, language);
        requireNoWorse(answer, await folder.text(asked.answer));
        asked.answer = await folder.write(answer);
      };
    },
    keep: (subject, partial) => async (capture, folder) => {
      const asked = questionOf(capture, subject);
      if (partial && improvesOn(partial, await folder.text(asked.answer)))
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
      const differences = compareReadings(first.blocks, second.blocks).map(
        ({ language = first.language, ...difference }) => ({ ...difference, language }),
      );
      return async (capture, folder) => {
        found(pageOf(capture, subject)).check = await folder.write(differences);
      };
    },
  });
