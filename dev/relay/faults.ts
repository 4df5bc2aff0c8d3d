import express, { type NextFunction, type Response, Router } from "express";
import { z } from "zod";
import { HEADERS, type RouteName, ROUTES } from "@/contract/routes";
import { usageHeaders } from "@/server/controllers/reply";
import { sendFailure } from "@/server/middleware/failures";
import { BusyError } from "@/server/services/busy";
import { refusal } from "@/server/services/provider/providerError";
import { DAY_MS, utcDay } from "@/server/services/quotas";
import { RelayError } from "@/server/services/relayError";

const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
const CHUNKS_BEFORE_DROP = 2;

const orderSchema = z.strictObject({
  fault: z.enum(["rate_limit", "error", "refusal", "busy", "drop", "delay", "none"]),
  /** How long "delay" holds a request, and the wait that "busy" asks for. */
  delayMs: z.int().nonnegative().default(2000),
  route: z.enum(ROUTE_NAMES).optional(),
  installId: z.string().optional(),
  /** Without it, the fault stays until "none". */
  times: z.int().positive().optional(),
});
type Order = z.output<typeof orderSchema>;

/** Cuts the connection after the first chunks, and in any case before the result. */
function dropEarly(res: Response): void {
  const write = res.write.bind(res);
  let chunks = 0;
  let dropped = false;
  const drop = () => {
    dropped = true;
    // A browser throws away what it has not yet handed to the page when a connection breaks.
    setTimeout(() => res.destroy(), 200);
    return res;
  };
  res.end = drop;
  res.write = (event: string) => {
    if (/^event: (usage|done|error)\n/.test(event)) drop();
    if (dropped) return true;
    if (event.startsWith("data:") && ++chunks === CHUNKS_BEFORE_DROP) drop();
    return write(event);
  };
}

function misbehave({ fault, delayMs }: Order, res: Response, next: NextFunction): void {
  switch (fault) {
    case "rate_limit":
      res.set(usageHeaders({ left: 0, resetsAt: new Date(utcDay(Date.now() + DAY_MS)).toISOString() }));
      return sendFailure(res, new RelayError("rate_limit"));
    case "error":
      return void res.sendStatus(500);
    case "refusal":
      return sendFailure(res, refusal("I can't help with that request."));
    case "busy":
      return sendFailure(res, new BusyError("full", Math.ceil(delayMs / 1000)));
    case "delay": {
      const timer = setTimeout(next, delayMs);
      return void res.once("close", () => clearTimeout(timer));
    }
    case "drop":
      dropEarly(res);
  }
  next();
}

/** `POST /dev/fault` tells the relay how to misbehave. The newest order that fits a request is followed. */
export function faults(): Router {
  let orders: Order[] = [];
  const router = Router();

  router.post("/dev/fault", express.json(), (req, res) => {
    const { data: order, error } = orderSchema.safeParse(req.body);
    if (!order)
      return sendFailure(res, new RelayError("invalid_request", { message: z.prettifyError(error) }));
    const replaced = (old: Order) =>
      old.installId === order.installId && (!order.route || old.route === order.route);
    orders = [...(order.fault === "none" ? [] : [order]), ...orders.filter((old) => !replaced(old))];
    res.json(order);
  });

  for (const name of ROUTE_NAMES) {
    router.post(ROUTES[name].path, (req, res, next) => {
      const caller = req.get(HEADERS.installId);
      const order = orders.find(
        ({ route = name, installId = caller, times }) =>
          route === name && installId === caller && times !== 0,
      );
      if (!order) return next();
      if (order.times) order.times -= 1;
      misbehave(order, res, next);
    });
  }
  return router;
}
