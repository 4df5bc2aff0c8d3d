import { layoutFaults } from "./support/layoutFaults";
import { expect, test } from "./support/student";
import { ROUTES, tour } from "./support/tour/tour";

const SMALL = { width: 320, height: 568 };
const SIDEWAYS = { width: 568, height: 320 };

/** A toast slides in, and a list measures its rows, so a layout is given time to come right. */
const expectLaidOut = (page, name) => expect.poll(() => page.evaluate(layoutFaults), name).toEqual([]);

const setPhone = (page, conditions) =>
  page.evaluate((now) => window.deskRobin.device.conditions.setState(now), conditions);

for (const route of Object.keys(ROUTES)) {
  test.describe(route, () => {
    test.slow();

    // Every palette's contrast is computed elsewhere, so here the four take turns.
    test("no axe violation, and no target under 48 pt", async ({ student, page }) => {
      let turn = 0;
      await tour(student, route, {}, async (name) => {
        turn += 1;
        await setPhone(page, { dark: turn % 2 === 1, highContrast: turn % 4 > 1 });
        await expectLaidOut(page, name);
        expect(await student.barriers(), name).toEqual([]);
      });
    });

    for (const language of ["de", "ta", "ar"]) {
      test(`nothing is clipped or overlaps at 320 pt, at 200% and 310%, in ${language}`, async ({
        student,
        page,
      }) => {
        const scales = [2, 3.1];
        await page.setViewportSize(SMALL);
        await tour(student, route, { language, fontScale: scales[0] }, async (name) => {
          await expectLaidOut(page, `${name} at ${scales[0]}`);
          scales.reverse();
          await setPhone(page, { fontScale: scales[0] });
          await expectLaidOut(page, `${name} at ${scales[0]}`);
        });
      });
    }

    test("nothing is clipped or overlaps in landscape, with reading text at 3x on top of 200%", async ({
      student,
      page,
    }) => {
      await page.setViewportSize(SIDEWAYS);
      await tour(student, route, { language: "de", fontScale: 2, readingScale: 3 }, (name) =>
        expectLaidOut(page, name),
      );
    });
  });
}

test("the layout check finds each kind of fault", async ({ student, page }) => {
  await page.setViewportSize(SMALL);
  await student.open();
  await student.tab("Settings");
  for (const [spoiling, fault] of [
    ["h1 { height: 9px; min-height: 0 !important; overflow: hidden }", '"Settings" is clipped'],
    [
      "[role=radio] div { white-space: nowrap !important; letter-spacing: 99px }",
      '"Slow" spills out of its frame',
    ],
    [
      "[role=switch] { margin-bottom: -30px !important }",
      '"Read answers aloud" overlaps "App language, English"',
    ],
    ["[role=tablist] { width: 500px }", '"Settings" is off the screen'],
    ["[role=tablist] { height: 467px }", "only 100 pt is left for what scrolls"],
  ]) {
    await expectLaidOut(page, "Settings");
    const style = await page.addStyleTag({ content: spoiling });
    expect(await page.evaluate(layoutFaults)).toContain(fault);
    await style.evaluate((element) => element.remove());
  }
});

test("a toast stands clear of the title, and of what is pinned under the page", async ({ student, page }) => {
  await student.open();
  await student.chat("");
  const edges = async (locator) => {
    const { y, height } = await locator.boundingBox();
    return [y, y + height];
  };
  const parts = [page.getByRole("heading"), student.button("Type a question first."), student.button("Send")];
  await expect(async () => {
    await student.press("Send");
    const downward = (await Promise.all(parts.map(edges))).flat();
    expect(downward).toEqual(downward.toSorted((a, b) => a - b));
  }).toPass();
});
