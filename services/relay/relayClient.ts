import { createParser } from "eventsource-parser";
import { errorBodySchema } from "@/contract/errors";
import { streamEventSchema, usageSchema, type StreamEvent } from "@/contract/events";
import { LIMITS } from "@/contract/limits";
import { HEADERS, ROUTES, type RequestOf, type ResultOf, type RouteName } from "@/contract/routes";
import type { Device } from "@/services/device/device";
import type { Post } from "@/services/device/transport";
import type { SettingsStore } from "@/services/settings";
import { AppError, type Failure } from "@/utils/failure";
import { parseJson } from "@/utils/json";
import type { UsageCounter } from "./usageCounter";

interface CallOptions {
  /** The path of the picture, recording or document to send. */
  file?: string;
  signal: AbortSignal;
  onEvent(event: StreamEvent): void;
  onUpload(sent: number): void;
}

/** Streams one request, and rejects only with an AppError. */
export type CallRelay = <Name extends RouteName>(
  name: Name,
  request: RequestOf<Name>,
  options: CallOptions,
) => Promise<ResultOf<Name>>;

export function createRelayClient(device: Device, settings: SettingsStore, usage: UsageCounter): CallRelay {
  return async <Name extends RouteName>(name: Name, request: RequestOf<Name>, options: CallOptions) => {
    const { file, signal, onEvent, onUpload } = options;
    if (signal.aborted) throw new AppError("stopped");
    const connection = new AbortController();
    const ending: { result?: unknown; failure?: Failure; heard?: boolean } = {};
    const hangUp = (error: Failure["error"]) => {
      ending.failure ??= { error };
      connection.abort();
    };
    signal.addEventListener("abort", () => hangUp("stopped"));

    const patience = name === "transcribe" ? LIMITS.transcribeTimeoutMs : LIMITS.quietTimeoutMs;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const allow = (ms: number) => {
      clearTimeout(timer);
      timer = setTimeout(() => hangUp("timeout"), ms);
    };
    allow(patience);

    const parser = createParser({
      onEvent({ event = "message", data }) {
        if (connection.signal.aborted) return;
        const value = parseJson(data);
        if (name !== "transcribe") allow(patience);
        if (event === "done") ending.result = ROUTES[name].result.safeParse(value).data;
        if (event === "error") ending.failure = errorBodySchema.safeParse(value).data;
        // An event that this release does not know is passed over.
        const known = streamEventSchema.safeParse({ event, data: value }).data;
        if (known?.event === "usage") usage.mirror(known.data);
        else if (known) onEvent(known);
      },
    });

    const letSleep = file ? device.system.keepAwake() : undefined;
    const [sent] = await Promise.allSettled([
      device.transport.post({
        url: device.relayUrl.replace(/\/+$/, "") + ROUTES[name].path,
        headers: { Accept: "text/event-stream", [HEADERS.installId]: settings.state.getState().installId },
        body: bodyOf(name, request, file),
        signal: connection.signal,
        onUpload(fraction) {
          allow(fraction < 1 ? LIMITS.quietTimeoutMs : patience);
          onUpload(fraction);
        },
        onText(text) {
          ending.heard = true;
          parser.feed(text);
        },
      }),
    ]);
    clearTimeout(timer);
    letSleep?.();

    if (ending.result) return ending.result as ResultOf<Name>;
    if (sent.status === "fulfilled" && sent.value.status !== 200) {
      const { status, headers, text } = sent.value;
      const left = Number(headers[HEADERS.requestsLeft.toLowerCase()]);
      const count = usageSchema.safeParse({ left, resetsAt: headers[HEADERS.resetsAt.toLowerCase()] }).data;
      if (count) usage.mirror(count);
      const retryAfter = errorBodySchema.shape.retryAfter.safeParse(Number(headers["retry-after"])).data;
      const fromProxy = { error: PROXY_ERRORS[status] ?? "provider_failed", retryAfter };
      throw new AppError(errorBodySchema.safeParse(parseJson(text)).data ?? fromProxy);
    }
    throw new AppError(ending.failure ?? (ending.heard ? "dropped" : "unreachable"));
  };
}

/** A proxy in front of the relay answers with a status alone. Its own 429 is not the daily limit. */
const PROXY_ERRORS: Record<number, Failure["error"]> = {
  413: "too_large",
  429: "busy",
  503: "busy",
  504: "timeout",
};

const MEDIA_TYPES: Record<string, string> = { jpg: "image/jpeg", png: "image/png" };

function bodyOf(name: RouteName, request: object, path: string | undefined): Post["body"] {
  const { upload } = ROUTES[name];
  if (!upload) return { json: request };
  const fields = Object.entries(request)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, typeof value === "string" ? value : JSON.stringify(value)] as const);
  const type = MEDIA_TYPES[path?.split(".").pop() ?? ""] ?? "application/octet-stream";
  return { fields: Object.fromEntries(fields), file: path ? { field: upload.field, path, type } : undefined };
}
