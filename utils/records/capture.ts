import { z } from "zod";
import { failureSchema } from "@/utils/failure";
import { findJob, isPending } from "./jobs";
import { fileSchema, idSchema, momentSchema, recordShape } from "./shared";

export const captureRecordSchema = z.object({
  ...recordShape,
  kind: z.literal("capture"),
  // `settleCapture` derives all of these from the body.
  imagePath: fileSchema.nullable(),
  description: fileSchema.nullable(),
  status: z.enum(["pending", "described", "failed"]),
  errorCode: z.string().nullable(),
  pageCount: z.int(),
  questionCount: z.int(),
});

const pageSchema = z.object({
  id: idSchema,
  /** Its number in the imported file. A photo has none. */
  number: z.int().nullable(),
  image: fileSchema.nullable(),
  /** A SavedText. */
  description: fileSchema.nullable(),
  /** A new photo, which takes the old one's place once it is described. */
  retake: fileSchema.nullable(),
  /** Where a second reading differed from the description. */
  check: fileSchema.nullable(),
  /** Why this page of an imported file was not read. A photo's failure is on its job. */
  failure: failureSchema.optional(),
});
export type Page = z.infer<typeof pageSchema>;

export const differencesSchema = z.array(
  z.object({ first: z.string(), second: z.string(), sentence: z.string(), language: z.string().optional() }),
);

export const newPage = (id: string, page: Partial<Page>): Page => ({
  id,
  number: null,
  image: null,
  description: null,
  retake: null,
  check: null,
  ...page,
});

const visionQaSchema = z.object({
  id: idSchema,
  captureId: idSchema,
  pageId: idSchema,
  question: z.string(),
  /** A SavedText. */
  answer: fileSchema.nullable(),
  status: z.enum(["pending", "answered", "failed"]),
  createdAt: momentSchema,
});

const sourceSchema = z.object({
  file: fileSchema,
  /** Null until the relay has opened the file. */
  pageCount: z.int().nullable(),
  /** What the whole file would cost, if that is enough to ask the student first. */
  requestsNeeded: z.int().optional(),
});

export const captureSchema = captureRecordSchema.extend({
  body: z.object({
    pages: z.array(pageSchema),
    questions: z.array(visionQaSchema),
    /** The imported file, if the pages come from one. */
    source: sourceSchema.nullable(),
  }),
});
export type Capture = z.infer<typeof captureSchema>;

export const pageOf = ({ body }: Capture, id: string | undefined) =>
  body.pages.find((page) => page.id === id);

/** An imported page keeps its number in the file, and a photo has that of its position. */
export const pageNumber = (page: Page, index: number) => page.number ?? index + 1;

export const captureFiles = ({ body }: Capture) => [
  ...body.pages.flatMap((page) => [page.image, page.description, page.retake, page.check]),
  ...body.questions.map((question) => question.answer),
  body.source?.file,
];

export function settleCapture(capture: Capture): void {
  const { pages, questions } = capture.body;
  const reading = capture.jobs.filter((job) => job.type === "describe" || job.type === "readDocument");
  const failure = [...reading, ...pages].find((part) => part.failure)?.failure;
  capture.imagePath = pages[0]?.image ?? null;
  capture.description = pages[0]?.description ?? null;
  const whole = pages.length > 0 && pages.every((page) => page.description);
  capture.status = reading.some(isPending) ? "pending" : failure ? "failed" : whole ? "described" : "pending";
  capture.errorCode = failure?.error ?? null;
  capture.pageCount = pages.length;
  capture.questionCount = questions.length;
  for (const question of questions) {
    const job = findJob(capture, "ask", question.id);
    question.status = isPending(job) ? "pending" : job ? "failed" : "answered";
  }
}
