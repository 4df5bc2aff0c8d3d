import { typedTitle } from "@/utils/typedTitle";

test("a title is 1 to 80 characters as a reader counts them", () => {
  for (const character of ["a", "👩‍👩‍👧‍👦", "कि"]) {
    expect(typedTitle(character.repeat(80))).toBe(character.repeat(80));
    expect(typedTitle(character.repeat(81))).toBeNull();
  }
  for (const text of ["", " \n", "\u200b\u200f", `a${"\u0301".repeat(5000)}`])
    expect(typedTitle(text)).toBeNull();
});

test("a pasted title is the same as a typed one", () => {
  expect(typedTitle("\ufeff Ce\u0301lula\u00a0\r\n2 ")).toBe("Célula 2");
});
