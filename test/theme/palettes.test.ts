import { PALETTES } from "@/theme/palettes";
import { scaledType, TYPE } from "@/theme/type";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ["background", "surface", "surfaceTinted"];
const on = (grounds, inks, least) => grounds.flatMap((ground) => inks.map((ink) => ({ ground, ink, least })));
const PAIRS = [
  ...on(GROUNDS, ["text", "textMuted", "placeholder", "primaryText", "success", "warning", "danger"], 7),
  ...on(["primary", "danger"], ["onPrimary"], 7),
  ...on(["highlight"], ["text"], 7),
  ...on(GROUNDS, ["outline", "primary", "focusRing"], 3),
  ...on(["highlight"], ["primary"], 3),
];

test.each(Object.entries(PALETTES))("in the %s palette, text is 7:1 and outlines 3:1", (_name, palette) => {
  expect(PAIRS.filter(({ ground, ink, least }) => contrast(palette[ground], palette[ink]) < least)).toEqual(
    [],
  );
});

test("the contrast of black on white is 21", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test("reading text doubles at 200%, and nothing shrinks under 15 pt", () => {
  expect(scaledType("reading", 2)).toEqual({ fontSize: 36, lineHeight: 54 });
  expect(Math.min(...Object.keys(TYPE).map((name) => scaledType(name, 0.8).fontSize))).toBe(15);
});
