import { createCourse } from "@/services/courses";
import { answerAll, retryAll } from "@/test/support/answers";
import { expectNothingAstray, expectNothingInProgress, itemsOf, portraitOf } from "@/test/support/audit";
import { atEveryWrite, FAULTS, THOROUGH } from "@/test/support/faults";
import { launch, relaunch, settled } from "@/test/support/launch";
import { OPERATIONS, usedPhone } from "./operations";

const OFFLINE = { conditions: { online: false }, settings: null };

jest.useFakeTimers();
let phone, start;
beforeAll(async () => {
  phone = await usedPhone();
  start = Date.now();
});

async function arrange({ before }) {
  jest.clearAllTimers();
  jest.setSystemTime(start);
  const app = await launch({ storage: phone.storage.clone() });
  await before?.(app, phone);
  await settled();
  return app;
}

const perform = ({ act }, app) => app.notices.attempt(act(app, phone)).then(settled);

/** Most faults leave a library that has been played to its end before. */
const endings = new Map();

/** What the student has at the next launch, and once the relay has answered all that is owed. */
async function outcomeOf(storage) {
  const app = await launch({ storage: storage.clone(), ...OFFLINE });
  const atLaunch = await portraitOf(app);
  expect(app.failures).toEqual([]);
  await expectNothingAstray(app);
  const key = atLaunch.join();
  if (!endings.has(key) || THOROUGH > 1) {
    await answerAll(app);
    await expectNothingInProgress(app);
    await retryAll(app);
    endings.set(key, await portraitOf(app));
  }
  return { atLaunch, atLast: endings.get(key) };
}

/** The outcomes without the operation, and with it. */
async function bothOutcomes(operation) {
  const app = await arrange(operation);
  const without = await outcomeOf(app.storage);
  await perform(operation, app);
  return [without, await outcomeOf(app.storage)];
}

async function expectLaunchWhileFull({ storage, library }) {
  const full = storage.clone();
  void full.sabotage(1, "full");
  const app = await launch({ storage: full, ...OFFLINE });
  const kept = (await itemsOf({ library })).filter(({ status }) => status !== "recording");
  expect(await itemsOf(app)).toEqual(expect.arrayContaining(kept));
}

/** The student carries on with no restart: makes something new, and deletes all the rest. */
async function expectLaterWorkToHold(app) {
  const earlier = app.library.catalog.all();
  const later = await createCourse(app, "Later");
  for (const entry of earlier) await app.library.remove(entry);
  await settled();
  const next = await relaunch(app, OFFLINE);
  expect(await itemsOf(next)).toEqual([later]);
  expect(await next.device.files.list("cache/exports")).toEqual([]);
  await expectNothingAstray(next);
}

describe.each(OPERATIONS)("$name", (operation) => {
  let without, whole;
  beforeAll(async () => void ([without, whole] = await bothOutcomes(operation)));

  test.each(FAULTS)("is all or nothing, with a %s at any write", async (how) => {
    const points = await atEveryWrite(how, {
      arrange: () => arrange(operation),
      act: (app) => perform(operation, app),
      async check(app, ended) {
        const outcome = await outcomeOf(app.storage);
        if (ended === "done" && app.failures.length === 0) expect(outcome).toEqual(whole);
        else expect([without.atLast, whole.atLast]).toContainEqual(outcome.atLast);
        if (how === "full") await expectLaunchWhileFull(app);
        if (how !== "kill") await expectLaterWorkToHold(app);
      },
    });
    expect(points).toBeGreaterThan(0);
  });
});

/** However a launch on this storage is spoiled, it gets to the first screen, and the next one ends the same. */
async function spoilLaunches(left) {
  const expected = await outcomeOf(left);
  const listed = (await launch({ storage: left.clone(), ...OFFLINE })).library.catalog.shelves;
  let points = 0;
  for (const how of FAULTS) {
    points += await atEveryWrite(how, {
      arrange: async () => ({ storage: left.clone() }),
      act: async (scene) => (scene.app = await launch({ storage: scene.storage, ...OFFLINE })),
      async check({ storage, app }, ended) {
        expect(ended).toBe(how === "kill" ? "killed" : "done");
        // A recording may have to wait for room before it is finished.
        if (app) expect(app.library.catalog.shelves).toEqual({ ...listed, recording: expect.anything() });
        expect((await outcomeOf(storage)).atLast).toEqual(expected.atLast);
      },
    });
  }
  return points;
}

const ONE_OF_EACH_RECOVERY =
  /^(asking for a capture|deleting a capture|Delete All Data|restoring|a bookmark)$/;

test.each(OPERATIONS.filter(({ name }) => THOROUGH > 1 || ONE_OF_EACH_RECOVERY.test(name)))(
  "the launch that recovers from a kill in $name can itself be spoiled at any write",
  async (operation) => {
    await atEveryWrite("kill", {
      arrange: () => arrange(operation),
      act: (app) => perform(operation, app),
      check: ({ storage }) => spoilLaunches(storage),
    });
  },
  60_000 * THOROUGH,
);

test("after an iOS restore every item is listed, whichever write is spoiled", async () => {
  const restored = phone.storage.clone();
  restored.keys.clear();
  expect(await spoilLaunches(restored)).toBeGreaterThan(15);
});
