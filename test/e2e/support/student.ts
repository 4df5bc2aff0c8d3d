import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { storedSettings } from "@/dev/sample/settings";
import { storeInBrowser } from "@/dev/sample/storeInBrowser";

/** What a student does and hears, over one page with an install id of its own. */
class Student {
  installId = randomUUID();

  constructor(public page) {}

  /** Opens the app past the tutorial. `query` plays the phone's settings, and `settings: null` is a first launch. */
  async open({ settings = {}, query = {}, library = undefined } = {}) {
    if (settings) {
      const text = storedSettings({ installId: this.installId, ...settings });
      await this.page.addInitScript((stored) => (localStorage.settings ??= stored), text);
    }
    await this.page.goto(`/?${new URLSearchParams({ speechMs: "1", ...query })}`);
    await expect(this.page.getByRole("heading", { level: 1 })).toBeVisible();
    if (!library) return;
    await storeInBrowser(this.page, library);
    await expect(this.page.getByRole("tablist")).toBeVisible();
  }

  button(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Text on the screen in front, and not in the live region. */
  sees(text) {
    return this.page
      .locator("main:not([inert]), [role=dialog]")
      .getByText(text)
      .filter({ visible: true })
      .first();
  }

  press(name) {
    return this.button(name).last().click();
  }

  tab(name) {
    return this.page.getByRole("tab", { name, exact: true }).click();
  }

  async more(entry) {
    await this.press("More");
    await this.page.getByRole("dialog").getByRole("button", { name: entry }).click();
  }

  async ask(question, send = "Send") {
    await this.page.getByRole("textbox").fill(question);
    await this.press(send);
  }

  /** Starts a new chat with a question. */
  async chat(question) {
    await this.tab("Chat");
    await this.press("New Chat");
    await this.ask(question);
  }

  cameraReady() {
    return this.page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  }

  /** Presses Capture, once the camera has a picture. */
  async shoot(button = "Capture") {
    await this.cameraReady();
    await this.press(button);
  }

  /** Presses a button that opens a picker, and chooses paths or `{ name, mimeType, buffer }` files. */
  async choose(button, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.press(button)]);
    await chooser.setFiles(files);
  }

  /** All that was heard, or only what `by` ("voice" or "screenReader") said. */
  async heard(by?) {
    const all = await this.page.evaluate(() => window.deskRobin.heard);
    return all.filter((line) => !by || line.by === by);
  }

  hears(text, by?) {
    return expect
      .poll(async () => (await this.heard(by)).map((line) => line.text).join("\n"))
      .toContain(text);
  }

  /** Tells the relay to misbehave for this student alone. */
  async fault(fault, details = {}) {
    const response = await this.page.request.post("/dev/fault", {
      data: { fault, installId: this.installId, ...details },
    });
    expect(response.ok()).toBe(true);
  }

  async setOffline(offline) {
    await this.page.context().setOffline(offline);
    // Emulation does not raise the event that a real change of network does.
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event("change")));
  }

  /** Each axe violation, and each control under 48 pt. */
  async barriers() {
    const axe = new AxeBuilder({ page: this.page }).setLegacyMode().options({ resultTypes: ["violations"] });
    const { violations } = await axe.analyze();
    const small = await this.page
      .locator("button, input, textarea, [aria-description]")
      .filter({ visible: true })
      .evaluateAll((controls) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
          .map((control) => `under 48 pt: ${control.ariaLabel}`),
      );
    return [
      ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
      ...small,
    ];
  }

  async expectAccessible() {
    expect(await this.barriers()).toEqual([]);
  }
}

/** Every test also fails on an uncaught error, or on a request to any host but the relay. */
export const test = base.extend({
  student: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    page.context().on("request", (request) => {
      if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(baseURL)) faults.push(request.url());
    });
    await provide(new Student(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
