import express, { type Express } from "express";
import helmet from "helmet";
import { lastResort, unknownRoute } from "./middleware/failures";
import { requestLog } from "./middleware/requestLog";
import type { Relay } from "./relay";
import { relayRoutes } from "./routes/relayRoutes";

export function createApp(relay: Relay): Express {
  return express()
    .set("trust proxy", relay.settings.TRUSTED_PROXIES)
    .set("etag", false)
    .use(requestLog(relay.log), helmet(), (_req, res, next) => {
      res.set("Cache-Control", "no-store, no-transform");
      next();
    })
    .use(relayRoutes(relay), unknownRoute)
    .use(lastResort(relay.log));
}
