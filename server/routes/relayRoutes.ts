import { Router } from "express";
import { type RouteName, ROUTES } from "@/contract/routes";
import { Exchange } from "@/server/controllers/exchange";
import type { Relay } from "@/server/relay";
import { BusyError } from "@/server/services/busy";

export function relayRoutes(relay: Relay): Router {
  const router = Router();
  const requireRunning = () => {
    if (relay.capacity.stopping) throw new BusyError("stopping");
  };

  router.get("/health", async (_req, res) => {
    requireRunning();
    await relay.counter.ping().catch(() => Promise.reject(new BusyError("database")));
    res.json({ status: "ok" });
  });

  for (const route of Object.keys(ROUTES) as RouteName[]) {
    router.post(ROUTES[route].path, (req, res) => {
      requireRunning();
      const exchange = new Exchange(relay, route, req, res);
      const served = exchange.serve();
      relay.open.set(served, exchange.ending);
      return served.finally(() => relay.open.delete(served));
    });
  }
  return router;
}
