import { promisify } from "node:util";
import express, { type Request, type RequestHandler, type Response } from "express";
import multer from "multer";
import { z } from "zod";
import { type RequestOf, type RouteName, ROUTES } from "@/contract/routes";
import { RelayError } from "@/server/services/relayError";
import type { Scratch } from "@/server/services/scratch";

const KB = 1024;
/** Room for the longest valid text, at six bytes for each escaped character. */
const JSON_BYTES = 6 * KB * KB;
const fieldBytes = (route: RouteName) => (route === "ask" ? 2 * KB * KB : 64 * KB);
/** Enough to say what is wrong, without an answer that grows with the request. */
const FAULTS_SHOWN = 5;

export function maxBodyBytes(route: RouteName): number {
  const { upload } = ROUTES[route];
  return upload ? upload.maxBytes + fieldBytes(route) : JSON_BYTES;
}

export function tooLarge(route: RouteName): RelayError {
  const megabytes = (ROUTES[route].upload?.maxBytes ?? JSON_BYTES) / KB / KB;
  return new RelayError("too_large", { message: `The limit is ${megabytes} MB.` });
}

const invalid = (message: string) => new RelayError("invalid_request", { message });
const parseJson = express.json({ limit: JSON_BYTES, inflate: false });

async function parserFor(route: RouteName, scratch: Scratch): Promise<RequestHandler> {
  const { upload } = ROUTES[route];
  if (!upload) return parseJson;
  const folder = await scratch.folder();
  return multer({
    storage: multer.diskStorage({ destination: (_req, _file, answer) => answer(null, folder) }),
    limits: {
      files: 1,
      fileSize: upload.maxBytes,
      fields: 8,
      fieldSize: fieldBytes(route),
      fieldNestingDepth: 0,
    },
  }).single(upload.field);
}

/** The parsers' own messages can quote the body, so none is passed on. */
function explain(route: RouteName, error: Error & { code?: string; status?: number }): Error {
  if ("syscall" in error) return error;
  if (error.status === 413 || error.code === "LIMIT_FILE_SIZE") return tooLarge(route);
  if (error.code === "LIMIT_FIELD_VALUE")
    return new RelayError("too_large", { message: "A field is too long." });
  const { upload } = ROUTES[route];
  return invalid(
    upload
      ? `The form must have plain fields and one file, "${upload.field}".`
      : "The body is not valid JSON.",
  );
}

/** The parsers read an oversize body to its end before they report it, and one of unknown length may have none. */
function overflow(route: RouteName, req: Request): Promise<never> {
  let room = maxBodyBytes(route);
  return new Promise((_resolve, reject) => {
    req.on("data", ({ length }: Buffer) => {
      if (room >= 0 && (room -= length) < 0) reject(tooLarge(route));
    });
  });
}

function withHistory(fields: Record<string, unknown>): Record<string, unknown> {
  if (typeof fields.history !== "string") return fields;
  try {
    return { ...fields, history: JSON.parse(fields.history) };
  } catch {
    throw invalid('"history" is not valid JSON.');
  }
}

/** A form cannot tell a blank field from one that was left out, and sends each line break as two characters. */
function formFields(body: Record<string, unknown>): Record<string, unknown> {
  const given = Object.entries(body)
    .filter(([, value]) => value !== "")
    .map(([name, value]) => [name, typeof value === "string" ? value.replaceAll("\r\n", "\n") : value]);
  return withHistory(Object.fromEntries(given));
}

const SCHEMAS: { [Name in RouteName]: { request: z.ZodType<RequestOf<Name>> } } = ROUTES;

/** Reads the body and checks it against the contract. A file goes to the scratch folder, under a random name. */
export async function readBody<Name extends RouteName>(
  route: Name,
  req: Request,
  res: Response,
  scratch: Scratch,
): Promise<{ request: RequestOf<Name>; file: string | null }> {
  const parse = promisify(await parserFor(route, scratch));
  const parsing = parse(req, res).catch((error: Error) => Promise.reject(explain(route, error)));
  await Promise.race([parsing, overflow(route, req)]);
  const parsed = SCHEMAS[route].request.safeParse(ROUTES[route].upload ? formFields(req.body) : req.body);
  if (!parsed.success) throw invalid(z.prettifyError({ issues: parsed.error.issues.slice(0, FAULTS_SHOWN) }));
  return { request: parsed.data, file: req.file?.path ?? null };
}
