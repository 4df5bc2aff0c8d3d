import type { RequestOf, ResultOf, RouteName } from "@/contract/routes";
import { transcribeRecording } from "@/server/services/audio/transcribeRecording";
import { readDocument } from "@/server/services/documents/readDocument";
import { makeQuiz } from "@/server/services/quiz/makeQuiz";
import { RelayError } from "@/server/services/relayError";
import { summarize } from "@/server/services/summary/summarize";
import { answerAsTutor } from "@/server/services/tutor";
import { askAboutPicture } from "@/server/services/vision/ask";
import { describePicture } from "@/server/services/vision/describe";
import type { Work } from "@/server/services/work";

type Handlers = {
  [Name in RouteName]: (work: Work, request: RequestOf<Name>, file: string | null) => Promise<ResultOf<Name>>;
};

function required(file: string | null): string {
  if (!file) throw new RelayError("invalid_request", { message: "The form has no file." });
  return file;
}

/** The service behind each route. */
export const HANDLERS: Handlers = {
  describe: (work, request, file) => describePicture(work, required(file), request),
  ask: (work, request, file) => askAboutPicture(work, file, request),
  transcribe: (work, request, file) => transcribeRecording(work, required(file), request),
  summarize: (work, request) => summarize(work, request),
  chat: (work, request) => answerAsTutor(work, request),
  readDocument: (work, request, file) => readDocument(work, required(file), request),
  quiz: (work, request) => makeQuiz(work, request),
};
