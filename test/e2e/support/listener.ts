import { readFileSync } from "node:fs";
import { installSwiping } from "./swiping";

const BROWSER_BUILD = require.resolve("@guidepup/virtual-screen-reader/browser.js");

/** A student with a screen reader, on a page opened with `screenReader=1`. A phrase is "role, label, hint". */
export function listener(page) {
  async function run(gesture, ...values) {
    if (!(await page.evaluate(() => "swiping" in window))) {
      await page.evaluate(installSwiping, readFileSync(BROWSER_BUILD, "utf8"));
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
