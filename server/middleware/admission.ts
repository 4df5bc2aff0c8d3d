import type { Request } from "express";
import { installIdSchema } from "@/contract/requests";
import { HEADERS, type RouteName, ROUTES } from "@/contract/routes";
import { type Caller, networkOf } from "@/server/services/quotas";
import { RelayError } from "@/server/services/relayError";
import { maxBodyBytes, tooLarge } from "./requestBody";

/** Refuses what the headers alone show to be wrong, before anything is charged or read. */
export function checkHeaders(route: RouteName, req: Request): Caller {
  const installId = installIdSchema.safeParse(req.get(HEADERS.installId));
  if (!installId.success) {
    throw new RelayError("invalid_request", { message: `The ${HEADERS.installId} header must hold a UUID.` });
  }
  if (Number(req.get("Content-Length")) > maxBodyBytes(route)) throw tooLarge(route);
  const type = ROUTES[route].upload ? "multipart/form-data" : "application/json";
  if (!req.is(type)) throw new RelayError("invalid_request", { message: `The body must be ${type}.` });
  return { installId: installId.data, network: networkOf(req.ip ?? "") };
}
