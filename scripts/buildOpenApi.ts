import { writeFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { blockSchema, chunkSchema, phraseSchema, tableSchema } from "@/contract/blocks";
import { ERROR_STATUS, errorBodySchema, errorCodeSchema } from "@/contract/errors";
import { streamEventSchema } from "@/contract/events";
import { formulaPartSchema, formulaSchema } from "@/contract/formulas";
import {
  documentPageSchema,
  documentResultSchema,
  quizSchema,
  readingSchema,
  transcriptSchema,
} from "@/contract/results";
import { HEADERS, type RouteName, ROUTES } from "@/contract/routes";

export const OPENAPI_FILE = path.join(__dirname, "..", "docs", "openapi.json");

const SUMMARIES: Record<RouteName, string> = {
  describe: "Describe a photographed page",
  ask: "Answer a question about a page",
  transcribe: "Transcribe a recording",
  summarize: "Summarize a transcript",
  chat: "Ask the tutor",
  readDocument: "Read a document's pages",
  quiz: "Make quiz cards",
};
const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

const STREAMS = [
  "With `Accept: text/event-stream`, any POST route answers with server-sent events, and chat always does.",
  "StreamEvent gives each event's name and its JSON data; `message` events are sent with no name.",
  "Put together, their texts equal the result's `text`. There are two exceptions: a document sends them for its first page",
  "only, and each page whole in a `page` event, and a transcript or a quiz comes whole in the result.",
  "The last event is `done`, with the route's result, or `error`, with an Error.",
  "A stream that ends with neither has failed.",
].join(" ");

const NAMED = {
  Block: blockSchema,
  Chunk: chunkSchema,
  Document: documentResultSchema,
  DocumentPage: documentPageSchema,
  Error: errorBodySchema,
  Formula: formulaSchema,
  FormulaPart: formulaPartSchema,
  Phrase: phraseSchema,
  Quiz: quizSchema,
  Reading: readingSchema,
  StreamEvent: streamEventSchema,
  Table: tableSchema,
  Transcript: transcriptSchema,
};

const registry = z.registry<{ id: string }>();
for (const [id, schema] of Object.entries(NAMED)) registry.add(schema, { id });
for (const name of ROUTE_NAMES) {
  registry.add(ROUTES[name].request, { id: `${name.charAt(0).toUpperCase()}${name.slice(1)}Request` });
}

const uri = (id?: string) => `#/components/schemas/${id}`;
const refTo = (schema: z.ZodType) => ({ $ref: uri(registry.get(schema)?.id) });
const json = (schema: z.ZodType) => ({ "application/json": { schema: refTo(schema) } });
const headers = (...names: string[]) =>
  Object.fromEntries(names.map((name) => [name, { $ref: `#/components/headers/${name}` }]));

const USAGE_HEADERS = [HEADERS.requestsLeft, HEADERS.resetsAt];
const STATUSES = [...new Set(Object.values(ERROR_STATUS))];
const byStatus = (make: (status: number) => object) =>
  Object.fromEntries(STATUSES.map((status) => [status, make(status)]));
const failureRef = (status: number) => ({ $ref: `#/components/responses/${status}` });

const failure = (status: number) => ({
  description: errorCodeSchema.options.filter((code) => ERROR_STATUS[code] === status).join(" or "),
  headers: headers(...USAGE_HEADERS, ...(status === ERROR_STATUS.busy ? ["Retry-After"] : [])),
  content: json(errorBodySchema),
});

function requestContent(name: RouteName) {
  const { upload, request } = ROUTES[name];
  if (!upload) return json(request);
  const file = { type: "string", format: "binary", description: `At most ${upload.maxBytes} bytes.` };
  const withFile = {
    type: "object",
    properties: { [upload.field]: file },
    required: name === "ask" ? [] : [upload.field],
  };
  return {
    "multipart/form-data": {
      schema: { allOf: [refTo(request), withFile] },
      ...(name === "ask" && { encoding: { history: { contentType: "application/json" } } }),
    },
  };
}

function operation(name: RouteName) {
  const { result } = ROUTES[name];
  return {
    operationId: name,
    summary: SUMMARIES[name],
    parameters: [
      { name: HEADERS.installId, in: "header", required: true, schema: { type: "string", format: "uuid" } },
    ],
    requestBody: { required: true, content: requestContent(name) },
    responses: {
      200: {
        description: `A ${registry.get(result)?.id}. In a stream, it is the data of the \`done\` event.`,
        headers: headers(...USAGE_HEADERS),
        content: {
          ...(name !== "chat" && json(result)),
          "text/event-stream": { schema: refTo(streamEventSchema) },
        },
      },
      ...byStatus(failureRef),
    },
  };
}

/** The relay's protocol, generated from contract/. */
export function openApiText(): string {
  const { schemas } = z.toJSONSchema(registry, { io: "input", uri });
  const health = {
    operationId: "health",
    summary: "Ask whether the relay can serve",
    responses: { 200: { description: "It can." }, 503: failureRef(ERROR_STATUS.busy) },
  };
  const document = {
    openapi: "3.1.0",
    info: { title: "Desk Robin relay", version: "1", description: STREAMS },
    paths: {
      ...Object.fromEntries(ROUTE_NAMES.map((name) => [ROUTES[name].path, { post: operation(name) }])),
      "/health": { get: health },
    },
    components: {
      headers: {
        [HEADERS.requestsLeft]: {
          description: "The install's requests left today.",
          schema: { type: "integer" },
        },
        [HEADERS.resetsAt]: {
          description: "When the UTC day ends.",
          schema: { type: "string", format: "date-time" },
        },
        "Retry-After": { description: "Seconds to wait.", schema: { type: "integer" } },
      },
      responses: byStatus(failure),
      // An $id would change what the references inside a schema point to.
      schemas: Object.fromEntries(
        Object.entries(schemas).map(([id, { $id, $schema, ...schema }]) => [id, schema]),
      ),
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}

if (require.main === module) writeFileSync(OPENAPI_FILE, openApiText());
