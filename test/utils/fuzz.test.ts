import fc from "fast-check";
import { LANGUAGES } from "@/contract/languages";
import { seeded } from "@/test/support/faults";
import { quantityIn } from "@/utils/explore/quantity";
import { trustedMathml } from "@/utils/export/mathml";
import { fold } from "@/utils/fold";
import { matchLanguage } from "@/utils/languages";
import { timedText } from "@/utils/lectures/timedText";
import { markTerms, termsOf } from "@/utils/searchTerms";
import { mayBeTransparent } from "@/utils/transparency";
import { typedPages } from "@/utils/typedPages";
import { typedTitle } from "@/utils/typedTitle";

const holds = (...property) => fc.assert(fc.property(...property), seeded(300));

/** Mostly the pieces that a parser looks for, and now and then any character. */
const textOf = (...pieces) =>
  fc.string({
    unit: fc.oneof(
      { weight: 8, arbitrary: fc.constantFrom(...pieces) },
      fc.string({ unit: "binary", maxLength: 1 }),
    ),
    maxLength: 12,
  });

test("a typed range is refused, or is pages of the file, each once and in order", () =>
  holds(textOf(..."0123٣３ ,-–.e"), (typed) => {
    const pages = typedPages(typed, 30) ?? [1];
    expect(pages).toEqual([...new Set(pages)].sort((a, b) => a - b));
    expect(pages[0] >= 1 && pages.at(-1) <= 30).toBe(true);
  }));

test("a range in any language's digits is its pages, up to the last and no further", () =>
  holds(fc.constantFrom(...LANGUAGES), fc.integer({ min: 2, max: 2000 }), (language, last) => {
    const { format } = new Intl.NumberFormat(language, { useGrouping: false });
    const typed = `${format(last - 1)} – ${format(last)}`;
    expect([typedPages(typed, last), typedPages(typed, last - 1)]).toEqual([[last - 1, last], null]);
  }));

const PROSE = textOf(...'aAéßİﬁ細 ".?\n\u0301\u200d', "👩‍🔬");

test("a title that is taken is taken again unchanged", () =>
  holds(PROSE, (typed) => {
    const title = typedTitle(typed);
    expect(title && typedTitle(title)).toBe(title);
  }));

test("any query marks a sentence without changing it", () =>
  holds(PROSE, PROSE, (query, rest) => {
    const [terms, sentence] = [termsOf(query), `${rest} ${query}`];
    for (const term of terms) expect(fold(query)).toContain(term);
    const runs = markTerms(sentence, terms);
    expect(runs.map(({ text }) => text).join("")).toBe(sentence.replace(/\s+/g, " ").trim());
  }));

test("MathML that is trusted holds only formula elements, with no handler or link", () =>
  holds(
    textOf(
      "<mi>x</mi>",
      "<mrow>",
      "</mrow>",
      "<mi",
      "</mi>",
      "<script>",
      "<!--",
      ' onclick="x"',
      ' href="x"',
      "/",
      ">",
    ),
    (inside) => {
      const tags = trustedMathml(`<math>${inside}</math>`)?.match(/<[^>]*>?/g) ?? [];
      expect(tags.filter((tag) => !/^<\/?(mi|mrow)\/?>$/.test(tag))).toEqual([]);
    },
  ));

test("a cell is an amount only if it has digits", () =>
  holds(textOf(..."0019٣.,- e^⁄²$%m≈", "×10^"), (text) => {
    const quantity = quantityIn({ text });
    if (quantity && quantity !== "blank") expect(quantity.digits).toMatch(/\d$/);
  }));

test("a JPEG is never taken for transparent, and any other header gets an answer", () =>
  holds(fc.constantFrom("\x89PNG", "RIFF....WEBPVP8X", "....ftyp", ""), fc.uint8Array(), (start, rest) => {
    const header = Buffer.concat([Buffer.from(start, "latin1"), rest]);
    expect(typeof mayBeTransparent(header)).toBe("boolean");
    expect(mayBeTransparent(Buffer.concat([Buffer.from("ffd8ffe000104a464946", "hex"), header]))).toBe(false);
  }));

test("any tag gives one of the app's languages", () =>
  holds(textOf("zh", "pt", "no", "iw", "Hant", "-", "_", "constructor", "__proto__"), (tag) => {
    expect(LANGUAGES).toContain(matchLanguage([tag]));
  }));

test("paragraphs keep every sentence with its time, in whatever order the times come", () => {
  const span = { start: fc.nat(99), end: fc.nat(99) };
  holds(fc.array(fc.record({ ...span, text: fc.lorem() })), fc.array(fc.record(span)), (segments, gaps) => {
    const { blocks, times } = timedText({ segments, gaps, language: null }, "en");
    expect(blocks.flatMap(({ sentences }) => sentences)).toEqual(segments.map(({ text }) => ({ text })));
    expect(times.flat()).toEqual(segments.map(({ start }) => start));
  });
});
