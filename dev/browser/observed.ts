import type { Device } from "@/services/device/device";

export interface Heard {
  by: "voice" | "screenReader";
  text: string;
  /** On the page's clock, when it began. */
  at: number;
  rate?: number;
  language?: string;
}

/** What the stand-ins were asked to do, for the browser tests and the bench to read as `window.deskRobin`. */
export interface Observed {
  heard: Heard[];
  mails: { to: string; subject: string; body: string }[];
  settingsOpened: number;
  device?: Device;
}

declare global {
  interface Window {
    deskRobin: Observed;
  }
}

export const observed: Observed = { heard: [], mails: [], settingsOpened: 0 };
