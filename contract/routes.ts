import type { z } from "zod";
import { LIMITS } from "./limits";
import {
  askRequestSchema,
  chatRequestSchema,
  describeRequestSchema,
  quizRequestSchema,
  readDocumentRequestSchema,
  summarizeRequestSchema,
  transcribeRequestSchema,
} from "./requests";
import { documentResultSchema, quizSchema, readingSchema, transcriptSchema } from "./results";

export const HEADERS = {
  installId: "X-Install-Id",
  requestsLeft: "X-Requests-Left",
  resetsAt: "X-Requests-Reset",
} as const;

const image = { field: "image", maxBytes: LIMITS.imageBytes } as const;

/** Every POST route. One with an `upload` takes a multipart form, and the others take JSON. */
export const ROUTES = {
  describe: {
    path: "/v1/vision/describe",
    upload: image,
    request: describeRequestSchema,
    result: readingSchema,
  },
  ask: { path: "/v1/vision/ask", upload: image, request: askRequestSchema, result: readingSchema },
  transcribe: {
    path: "/v1/audio/transcribe",
    upload: { field: "audio", maxBytes: LIMITS.audioBytes },
    request: transcribeRequestSchema,
    result: transcriptSchema,
  },
  summarize: { path: "/v1/summarize", upload: null, request: summarizeRequestSchema, result: readingSchema },
  chat: { path: "/v1/chat", upload: null, request: chatRequestSchema, result: readingSchema },
  readDocument: {
    path: "/v1/documents/read",
    upload: { field: "file", maxBytes: LIMITS.documentBytes },
    request: readDocumentRequestSchema,
    result: documentResultSchema,
  },
  quiz: { path: "/v1/quiz", upload: null, request: quizRequestSchema, result: quizSchema },
} as const;

export type RouteName = keyof typeof ROUTES;
export type RequestOf<Name extends RouteName> = z.output<(typeof ROUTES)[Name]["request"]>;
export type ResultOf<Name extends RouteName> = z.output<(typeof ROUTES)[Name]["result"]>;
