import { setImmediate as nextTurn } from "node:timers/promises";
import { openServices } from "@/services/services";
import { fakeDevice } from "@/test/fakes/device";

/** Lets everything run that waits for no timer and no answer. It works with fake timers too. */
export const settled = () => nextTurn();

/** The app without its screens, on a fake phone. Takes `fakeDevice`'s options. `failures` lists those shown. */
export async function launch(options = {}) {
  const device = fakeDevice(options);
  const app = await openServices(device);
  const failures = [];
  app.notices.events.on("shown", (text, tone) => tone === "danger" && failures.push(text));
  await app.resume();
  await settled();
  return { ...app, failures, relay: device.transport, storage: device.storage, speaker: device.speaker };
}

/** Kills the app, and launches it again on the same storage. */
export function relaunch({ device }, options = {}) {
  device.launch.dead = true;
  device.storage.trap = null;
  return launch({ storage: device.storage, ...options });
}
