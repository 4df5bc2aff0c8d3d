import fc from "fast-check";
import { answerAll } from "@/test/support/answers";
import { expectNothingAstray, expectNothingInProgress } from "@/test/support/audit";
import { seeded, THOROUGH } from "@/test/support/faults";
import { EVENTS } from "./events";
import { Term } from "./term";
import { TOUCHES } from "./touches";

jest.useFakeTimers();

/** Two numbers choose among the steps that are possible now, and then what that step is done to. */
async function takeStep(term, [which, whom], story) {
  const steps = Object.entries({ ...(term.conditions.foreground && TOUCHES), ...EVENTS });
  const possible = steps.flatMap(([name, [weight, targetsIn, run]]) => {
    const targets = targetsIn(term);
    return Array(targets.length > 0 ? weight : 0).fill({ name, targets, run });
  });
  const { name, targets, run } = possible[which % possible.length];
  story.log(`${name} ${whom % targets.length}`);
  // Any touch silences a screen reader.
  if (name in TOUCHES) term.app.device.screenReader.finish();
  await run(term, targets[whom % targets.length]);
}

const number = fc.noBias(fc.nat(9999));

// Jest itself fails a test during which a rejection goes unhandled.
test(
  "in any term the app keeps what it should, asks for nothing twice, and never speaks over itself",
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.record({ screenReader: fc.boolean(), autoRead: fc.boolean() }),
        fc.array(fc.noShrink(fc.tuple(number, number)), { maxLength: 100, size: "max" }),
        fc.context(),
        async (student, choices, story) => {
          const term = new Term(student);
          await term.launch();
          for (const choice of choices) {
            await takeStep(term, choice, story);
            await term.check();
          }
          await term.app.lectures.recorder.stop();
          jest.advanceTimersByTime(5000);
          await answerAll(term.app);
          await expectNothingInProgress(term.app);
          await expectNothingAstray(term.app);
        },
      ),
      seeded(60),
    );
  },
  60_000 * THOROUGH,
);
