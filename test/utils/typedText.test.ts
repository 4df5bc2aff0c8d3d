import { trimTitle } from "@/utils/titles";
import { typedPages } from "@/utils/typedPages";

test.each([
  "3-5",
  " 3 – 5 ",
  "3..5",
  "３－５",
  "٣-٥",
  "۳-۵",
  "३-५",
  "3, 4; 5",
  "5 3 4",
  "3〜5",
  "\u200f3-5,",
])("the range %j is pages 3 to 5", (typed) => expect(typedPages(typed, 10)).toEqual([3, 4, 5]));

test.each(["", "all", "5-3", "0-2", "9-11", "3-", "1.5"])("the range %j is refused", (typed) => {
  expect(typedPages(typed, 10)).toBeNull();
});

test.each([
  ["  Two\r\n lines  ", 40, "Two lines"],
  ["ab👩‍👩‍👧cd", 3, "ab👩‍👩‍👧"],
  ["cafe\u0301s", 4, "cafe\u0301"],
  ["ab cd", 3, "ab"],
])("the title %j is trimmed to %i whole characters", (text, length, title) => {
  expect(trimTitle(text, length)).toBe(title);
});
