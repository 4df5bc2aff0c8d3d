import type { MmlNode } from "@mathjax/src/js/core/MmlTree/MmlNode.js";
import { VECTORS } from "./engine";
import { EMPTY_ROW, type Rewrite, writeMathml } from "./mathml";
import { element } from "./xml";

/** The languages whose rules say where an exponent ends. None says where a subscript does. */
const ENDS_EXPONENTS = new Set(["en", "hi", "ko"]);
const DECIMAL_POINT = new Set(["en", "hi", "ko"]);
const SUM = /^<mrow>(?!<mo[^>]*>\().+<mo>[+−±]<\/mo><m/;
const UNIT = "(?:[kcm]?m|[km]?g|s|min|Hz|N|J|k?W|V)";
const MEASURE = new RegExp(
  String.raw`</mn>(?:<mstyle[^>]*><mspace[^>]*></mspace></mstyle>|<mspace[^>]*></mspace>|<mtext>\s</mtext>)*(<msup>)?` +
    String.raw`(?:<mtext>|<mi mathvariant="normal">|<mi>(?=\w\w))\s*(?:(${UNIT})/)?(${UNIT})\s*</m\w+>`,
  "g",
);

const bracketed = (script: string) =>
  SUM.test(script) ? element("mrow", {}, `<mo class="aid">(</mo>${script}<mo class="aid">)</mo>`) : script;

/** Marks the upright units that follow a number, or 3 kg would be "3 times kg". */
const withUnits = (mathml: string) =>
  mathml.replace(MEASURE, (_, power = "", over: string | undefined, unit: string) => {
    const marked = (name: string) => element("mi", { class: "MathML-Unit" }, name);
    return `</mn>${over ? `${marked(over)}<mo>/</mo>` : ""}${power}${marked(unit)}`;
  });

/** Where a point groups thousands, a voice would read 2.718 as a whole number. */
const withDecimals = (mathml: string, locale: string) =>
  DECIMAL_POINT.has(locale) ? mathml : mathml.replace(/(?<=<mn>\d+)\.(?=\d(?!00)\d\d<)/g, ",");

/** These languages have one word for a dot and a cross, but another for the sign of a vector product. */
const withCrosses = (mathml: string, locale: string) =>
  ["de", "hi"].includes(locale) && VECTORS.test(mathml) ? mathml.replaceAll("×", "⨯") : mathml;

/** Brackets sums in scripts, since "a sub n plus 1" can be heard two ways. */
export function mathmlForSpeech(tree: MmlNode, locale: string): string {
  const exponent = ENDS_EXPONENTS.has(locale) ? (script: string) => script : bracketed;
  const grouped = writeMathml(tree, ({ kind, isEmbellished }, [base = "", first = "", second = ""]) => {
    // The scripts of an operator are its limits, which have words of their own.
    if (isEmbellished) return undefined;
    if (kind === "msup") return element(kind, {}, base + exponent(first));
    if (kind === "msub" || kind === "msubsup")
      return element(kind, {}, base + bracketed(first) + exponent(second));
    return undefined;
  });
  // The engine would call upright letters "normal", and any ruled array a Cayley table.
  return withUnits(withCrosses(withDecimals(grouped, locale), locale)).replace(
    / (?:mathvariant="normal"|(?:row|column)lines="[^"]*")/g,
    "",
  );
}

export const withoutSpeechAids = (mathml: string) =>
  mathml.replace(/<mo class="aid">.<\/mo>| class="MathML-Unit"/g, "").replaceAll("⨯", "×");

const withoutLayout: Rewrite = ({ kind }, children) => {
  if (kind === "mphantom" || kind === "mspace") return EMPTY_ROW;
  if (kind === "mpadded") return children.join("") ? element("mrow", {}, children.join("")) : EMPTY_ROW;
  if (kind === "munder" && children[1] === EMPTY_ROW) return children[0];
  return undefined;
};

/** mhchem hangs counts and charges on unseen letters. The engine needs each on its atom, and atoms spelled. */
export function mathmlForChemistry(tree: MmlNode): string {
  return writeMathml(tree, withoutLayout)
    .replace(/<m(?:i|text)[^>]*>((?:[A-Z][a-z]?)+|[a-z])<\/m\w+>/g, (_, atoms: string) => {
      const letters = [...atoms].map((letter) => element("mi", {}, letter)).join("");
      return atoms.length > 1 ? element("mrow", {}, letters) : letters;
    })
    .replace(/<mrow>((?:<mi>\w<\/mi>)+)<\/mrow>(?=<msu\w+><mrow><\/mrow>)/g, "$1")
    .replace(
      /(<msu\w+>)<mrow>((?:<mi>\w<\/mi>)+)(<mi>\w<\/mi>)<\/mrow>(<mn>\d+<\/mn><\/msub>)/g,
      "<mrow>$2$1$3$4</mrow>",
    )
    .replace(/(<mi>\w<\/mi>|<mo[^>]*>[)\]]<\/mo>)(<msu\w+>)<mrow><\/mrow>/g, "$2$1")
    .replace(
      /<msub>((?:(?!<\/?msub>).)+)<\/msub><msup><mrow><\/mrow>(.+?)<\/msup>/g,
      "<msubsup>$1$2</msubsup>",
    );
}
