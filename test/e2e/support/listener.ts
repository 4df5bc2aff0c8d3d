import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";
import { APPEAR_MS } from "@/context/focus";
import { installSwiping } from "./swiping";

const BROWSER_BUILD = require.resolve("@guidepup/virtual-screen-reader/browser.js");

/** A student with a screen reader, on a page opened with `screenReader=1`. A phrase is "role, label, hint". */
export function listener(page) {
  async function run(gesture, ...values) {
    if (!(await page.evaluate(() => "swiping" in window))) {
      await page.evaluate(installSwiping, {
        source: readFileSync(BROWSER_BUILD, "utf8"),
        appearMs: APPEAR_MS,
      });
    }
    return page.evaluate(([name, given]) => window.swiping[name](...given), [gesture, values]);
  }

  return {
    /** Each resolves with the phrase that it lands on, or with null at the screen's edge. */
    next: () => run("swipe", "next"),
    previous: () => run("swipe", "previous"),
    /** A double tap. It resolves once the app has had time to move the focus. */
    activate: () => run("activate"),
    type: (text) => run("type", text),
    current: () => run("current"),
    /** Every phrase landed on and every announcement, in order. */
    transcript: () => run("transcript"),

    /** Waits for the app to put the focus on a phrase. */
    landsOn: (pattern) => expect.poll(() => run("focused")).toMatch(pattern),

    /** Swipes to a control and activates it. Resolves with the number of swipes. */
    async use(pattern, direction?) {
      const swipes = await this.goTo(pattern, direction);
      await this.activate();
      return swipes;
    },

    /** Swipes until the phrase holds a text or matches a pattern, and resolves with the number of swipes. */
    async goTo(pattern, direction: "next" | "previous" = "next") {
      const passed = [];
      for (let phrase = await run("current"); phrase !== null; phrase = await run("swipe", direction)) {
        if (typeof pattern === "string" ? phrase.includes(pattern) : pattern.test(phrase))
          return passed.length;
        passed.push(phrase);
      }
      throw new Error(`Swiped to the edge without hearing ${pattern}:\n${passed.join("\n")}`);
    },
  };
}

/** Opens the app with a screen reader running, which starts on the Vision tab's title. */
export async function listen(student, library?) {
  await student.open({ settings: { autoRead: false }, query: { screenReader: "1" }, library });
  const ear = listener(student.page);
  await ear.landsOn("heading, Vision");
  return ear;
}
