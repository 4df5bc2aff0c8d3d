import { listener } from "./support/listener";
import { expect, test } from "./support/student";

/** Gets an answer with a screen reader running, and goes offline. The cursor is left on the answer's heading. */
async function listenOffline(student, question, query = {}) {
  await student.open({ settings: { autoRead: false }, query: { screenReader: "1", ...query } });
  await student.chat(question);
  await student.hears("Answer ready");
  await student.setOffline(true);
  const ear = listener(student.page);
  await ear.goTo(/^heading.*level 1/, "previous");
  await ear.goTo("heading, Robin");
  return ear;
}

test("the denominator of the quadratic formula is five gestures from Explore", async ({ student, page }) => {
  const ear = await listenOffline(student, "What is the quadratic formula?");
  await ear.goTo(/^x equals.*denominator 2 a/);
  expect(await ear.next()).toContain("button, Explore formula");
  await student.expectAccessible();
  await ear.activate();

  const swipesToSide = await ear.goTo("Right side");
  await ear.activate();
  expect(swipesToSide + 1 + (await ear.goTo("Denominator: 2 a"))).toBeLessThanOrEqual(5);

  await ear.activate();
  await ear.goTo(/^⠼⠆⠁$/);
  await ear.goTo("Copy LaTeX");
  await ear.activate();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(String.raw`\sqrt{b^2 - 4ac}`);
  await expect(student.sees("Copied")).toBeVisible();
  await student.expectAccessible();
});

test("at the largest text, five presses reach the denominator, and no button moves", async ({
  student,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await listenOffline(student, "What is the quadratic formula?", { fontScale: "3.1" });
  await student.expectAccessible();
  await student.button("Explore formula").first().click();
  const place = await student.button("Next part").boundingBox();
  for (const move of ["Step in", "Next part", "Next part", "Step in", "Next part"]) {
    await student.press(move);
    expect(await student.button("Next part").boundingBox()).toEqual(place);
  }
  await student.hears("Denominator: 2 a", "screenReader");
  await expect(page.getByRole("dialog").getByText("2 a", { exact: true })).toBeInViewport();
  await student.expectAccessible();
});

test("a cell of a 10 by 6 table is read with both its headers", async ({ student }) => {
  const ear = await listenOffline(student, "Show me a table");
  await ear.goTo("Table, 10 rows, 6 columns.");
  expect(await ear.next()).toContain("button, Explore table");
  await student.expectAccessible();
  await ear.activate();
  await ear.goTo("Next column");
  await ear.activate();
  await ear.goTo("Next row");
  await ear.activate();
  expect((await ear.transcript()).at(-1)).toBe("Venus, Million km from the Sun: 108");
  await student.expectAccessible();

  await ear.goTo("Close");
  await ear.activate();
  expect(await ear.current()).toContain("Explore table");
  expect(await ear.goTo(/^Saturn, Width in km: 120536.*Moons: blank$/)).toBe(8);
});

test("a graph is played, and then its lowest and highest points are said", async ({ student }) => {
  const ear = await listenOffline(student, "Show me a graph");
  await ear.goTo("Play the graph: Sun");
  await ear.activate();
  await student.hears("Lowest: 2, Week: 1. Highest: 20, Week: 6", "screenReader");
  await ear.goTo("Show data");
  await ear.activate();
  await ear.goTo("estimated");
  await ear.goTo("3, Sun: 9, Shade: 5");
  await student.expectAccessible();
});
