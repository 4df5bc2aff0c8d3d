import arabic from "@/locales/ar.json";
import { expect, test } from "./support/student";

const leftOf = async (one, other) => (await one.boundingBox()).x < (await other.boundingBox()).x;

/** Where a text's first and last characters are drawn, from the screen's left. */
const endsOf = (text) =>
  text.evaluate(({ firstChild: node }) =>
    [0, node.length - 1].map((at) => {
      const range = new Range();
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      return range.getBoundingClientRect().x;
    }),
  );

test("Arabic turns screens and sheets round at once, and English inside them keeps its direction", async ({
  student,
  page,
}) => {
  const middle = page.viewportSize().width / 2;
  const [tabs, radios] = [page.getByRole("tab"), page.getByRole("dialog").getByRole("radio")];
  await student.open({ settings: { answerLanguage: "en", autoRead: false } });
  await student.tab("Settings");
  expect(await leftOf(tabs.first(), tabs.last())).toBe(true);
  await student.press("App language, English");
  await page.getByRole("textbox", { name: "Search languages" }).fill("arab");
  await page.getByRole("radio", { name: "العربية" }).click();

  await student.press(new RegExp(`^${arabic.settings.appearance.label}`));
  expect(await leftOf(radios.last(), radios.first())).toBe(true);
  await student.press(arabic.common.close.label);
  expect(await leftOf(tabs.last(), tabs.first())).toBe(true);

  await student.tab(arabic.tabs.Chat.label);
  await student.press(arabic.chat.new.label);
  await student.ask("A table, please!", arabic.chat.send.label);
  await expect(student.button(arabic.chat.copy.label)).toBeVisible();
  for (const text of ["A table, please!", "This is a canned answer."]) {
    const [first, last] = await endsOf(student.sees(text));
    expect(first).toBeLessThan(last);
  }
  await expect(student.sees("This is a canned answer.")).toHaveAttribute("lang", "en");
  expect((await endsOf(student.sees("Mercury")))[0]).toBeLessThan(middle);
  expect(await leftOf(student.sees("Mercury"), student.sees("4879"))).toBe(true);
  await student.press(arabic.explore.table.open.label);
  const { back, forward } = arabic.explore.table;
  expect(await leftOf(student.button(back.label), student.button(forward.label))).toBe(true);
});
