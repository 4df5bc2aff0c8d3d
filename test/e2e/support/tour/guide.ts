import { createInstance } from "i18next";
import { readFileSync } from "node:fs";
import { expect } from "@/test/e2e/support/student";

/** Walks the app in any language, by translation keys. `look(name)` is called at each stop. */
export async function guide(student, language, look) {
  const { page } = student;
  const translation = JSON.parse(readFileSync(`locales/${language}.json`, "utf8"));
  const t = await createInstance().init({ lng: language, resources: { [language]: { translation } } });
  const inFront = (selector) =>
    page.locator(`${selector}[aria-description]:not([inert] *)`).filter({ visible: true }).last();
  const control = (key, values?) =>
    inFront(`[aria-label=${JSON.stringify(t([`${key}.label`, key], values))}]`);
  const row = (start) => inFront(`[aria-label^=${JSON.stringify(start)}]`);
  const press = (key, values?) => control(key, values).click();

  /** `sign` is the key of a text, or a locator, that shows when the stop has been reached. */
  async function stop(name, sign) {
    await expect(typeof sign === "string" ? student.sees(t([`${sign}.label`, sign])) : sign).toBeVisible();
    await look(name);
  }

  return {
    ...{ student, page, t, control, row, press, stop },
    /** Opens the row that starts with a title, or with a key's label. */
    open: (start) => row(t(`${start}.label`, { defaultValue: start })).click(),
    back: () => press("common.back"),
    async more(key) {
      await press("common.more");
      await press(key);
    },
    /** Stops in the sheet that is opening, and leaves it by a button. */
    async sheet(name, exit = "common.close") {
      await stop(name, page.getByRole("dialog").locator(control(exit)));
      await press(exit);
    },
  };
}
