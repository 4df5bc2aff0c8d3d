import { settled } from "./launch";

export const FAULTS = ["kill", "fail", "full"];

/** `THOROUGH=10 npx jest --selectProjects logic` tries ten times as much. */
export const THOROUGH = Number(process.env.THOROUGH ?? 1);

export const seeded = (runs) => ({ seed: 11, numRuns: runs * THOROUGH });

/**
 * Spoils the first write of `act`, then starts afresh and spoils the second, and so on until one run gets through.
 * `arrange` gives an object with a `storage`. `check` gets it too, with how `act` ended: "done", "failed" or "killed".
 * Resolves with the number of writes that were spoiled.
 */
export async function atEveryWrite(how, { arrange, act, check }) {
  for (let nth = 1; ; nth += 1) {
    const scene = await arrange();
    const at = scene.storage.writes + nth;
    const ended = await new Promise((end) => {
      void scene.storage.sabotage(nth, how).then(() => how === "kill" && end("killed"));
      act(scene).then(
        () => end("done"),
        () => end("failed"),
      );
    });
    await settled();
    scene.storage.trap = null;
    if (scene.storage.writes < at) {
      expect(ended).toBe("done");
      return nth - 1;
    }
    await check(scene, ended).catch((error) => {
      throw new Error(`After a ${how} at write ${nth}, which ended as ${ended}: ${error.message}`, {
        cause: error,
      });
    });
  }
}
