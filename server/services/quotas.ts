import { createHmac } from "node:crypto";
import ipaddr from "ipaddr.js";
import { LIMITS } from "@/contract/limits";
import type { Settings } from "@/server/config/settings";
import type { Quota } from "@/server/models/counter";

export const DAY_MS = 86_400_000;
export const utcDay = (time: number) => new Date(time).toISOString().slice(0, 10);

export interface Caller {
  installId: string;
  network: string;
}

export type Quotas = Record<"install" | "address" | "requests" | "audio", Quota>;

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join(".");
}

/** Keys are digests that change every day, so the database names nobody and links no two days. */
export function quotasFor(caller: Caller, day: string, settings: Settings, addressSecret: string): Quotas {
  const digest = (secret: string, value = "") =>
    createHmac("sha256", secret).update(`${day} ${value}`).digest("base64url");
  return {
    install: { key: `install:${digest(caller.installId.toLowerCase())}`, cap: LIMITS.dailyRequests },
    address: {
      key: `address:${digest(addressSecret, caller.network)}`,
      cap: settings.ADDRESS_DAILY_REQUESTS,
    },
    requests: { key: "requests", cap: settings.RELAY_DAILY_REQUESTS },
    audio: { key: "audio-seconds", cap: settings.RELAY_DAILY_AUDIO_MINUTES * 60 },
  };
}
