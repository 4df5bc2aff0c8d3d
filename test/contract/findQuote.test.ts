import fc from "fast-check";
import { comparable, findQuote } from "@/contract/findQuote";
import { quoteChecker, quoteIn } from "@/utils/study/citations";
import { piecesOf } from "@/utils/study/excerpts";
import { fingerprintOf } from "@/utils/study/fingerprint";

function shown(source, quote) {
  const found = findQuote(comparable(source), comparable(quote));
  return found && source.slice(found.from, found.to);
}

test.each([
  ["So, the  Cell\nmakes ATP here.", "the cell makes atp", "the  Cell\nmakes ATP"],
  ["It is the “power house” of it.", "\"the 'power house' of it\"", "the “power house” of it"],
  ["Il dit « oui » à l’école.", 'dit "oui" à l\'école', "dit « oui » à l’école"],
  ["Give 5 mg each day, at noon.", "...give 5mg each day.", "Give 5 mg each day"],
  ["The ﬁrst mito\u00adchondrion was free.", "the first mitochondrion", "The ﬁrst mito\u00adchondrion"],
  ["Un cafe\u0301 très chaud.", "un café tre\u0300s chaud", "Un cafe\u0301 très chaud"],
  ["Ο ΝΌΜΟΣ ΤΟΥ ΩΜ", "ο νόμος του ωμ", "Ο ΝΌΜΟΣ ΤΟΥ ΩΜ"],
  ["Işık İçin yol açar.", "ışık için yol", "Işık İçin yol"],
  ["所以线粒体产生ＡＴＰ分子。", "线粒体产生 ATP", "线粒体产生ＡＴＰ"],
  ["ดังนั้นไมโทคอนเดรียสร้างพลังงานให้เซลล์", "ไมโทคอนเดรีย สร้างพลังงาน", "ไมโทคอนเดรียสร้างพลังงาน"],
  ["Not 15 mg each day but 5 MG each day.", "5 mg each day", "5 MG each day"],
])("%s holds %s, and its own words are shown", (source, quote, words) => {
  expect(shown(source, quote)).toBe(words);
});

test.each([
  ["The cell makes ATP.", "The cell makes sugar."],
  ["Give 15 mg each day.", "Give 50 mg each day."],
  ...["15", "0.5", "0,5", ".5", "-5", "− 5", "1/5", "2–5", "<5"].map((dose) => [
    `Give ${dose} mg each day.`,
    "5 mg each day",
  ]),
  ...["50", "5.5", "5 000", "5%", "5²", "5/8"].map((dose) => [
    `The dose is ${dose} today.`,
    "The dose is 5.",
  ]),
  ["There are 10² cells here.", "There are 102 cells here."],
  ["Take rows 1 5 and 7.", "Take rows 15 and 7."],
  ["It holds when x < 3 only.", "It holds when x > 3 only."],
  ["It cools to -4 degrees.", "It cools to 4 degrees."],
  ["Then f'(x) is zero here.", "Then f(x) is zero here."],
  ["Este año fue largo.", "Este ano fue largo."],
  ["Mi padre lo hablo\u0301 ayer.", "Mi padre lo hablo"],
  ["It is non-toxic to human cells.", "toxic to human cells"],
  ["A red cell can’t divide.", "A red cell can"],
  ["It is impossible to do so.", "possible to do so"],
  ["The cell makes ATP.", "makes ATP"],
  ["所以线粒体产生能量。", "线粒体"],
  ["The cell makes ATP.", ' "…" '],
])("%s does not bear out %s", (source, quote) => {
  expect(shown(source, quote)).toBeNull();
});

test("any three words or more are cited, and the citation leads back to the same words", () => {
  const word = fc.constantFrom("cell", "Año", "żółw", "клетка", "خلية", "कोशिका", "세포");
  const sentence = fc.array(word, { minLength: 3, maxLength: 6 }).map((words) => `${words.join(" ")}.`);
  fc.assert(
    fc.property(
      fc.array(sentence, { minLength: 1, maxLength: 6 }),
      fc.nat(),
      fc.nat(9),
      (texts, at, more) => {
        const sentences = texts.map((text, index) => ({
          text,
          place: { section: "page", block: index >> 1, sentence: index % 2 },
        }));
        const excerpt = { sentences, text: piecesOf(sentences).join("") };
        const words = texts.join(" ").split(" ");
        const from = at % (words.length - 2);
        const quote = words.slice(from, from + 3 + more).join(" ");
        const citation = quoteChecker()(quote.toUpperCase(), [excerpt]);
        expect(quoteIn(sentences, citation).text.replaceAll("\n", " ")).toBe(quote);
      },
    ),
    { seed: 10 },
  );
});

test("stored fingerprints stay valid", () => {
  expect(fingerprintOf("foobar")).toBe(0xbf9cf968);
});
