import type { Document, Element, Node } from "@xmldom/xmldom";
import { all, ancestor, attribute, builder, child, children, replace } from "./xml";

/** officeparser writes a hat for every accent but these. */
const KNOWN_ACCENTS = ["\u0302", "\u0304", "\u0307", "\u20d7"];
const OVERLINE = "\u0305";
const RAISED_ACCENTS: Record<string, string> = { "\u0303": "∼", "\u0308": "¨" };

/** Rewrites the parts of Office's equations from which officeparser makes wrong LaTeX. */
export function restateEquations(xml: Document): void {
  const build = builder(xml);
  const inside = (element: Element | undefined): Node[] => Array.from(element?.childNodes ?? []);
  const stacked = (rows: Element[]) =>
    build("m:m", {}, ...rows.map((row) => build("m:mr", {}, build("m:e", {}, ...inside(row)))));

  for (const text of all(xml, "m:t")) {
    const typed = text.textContent ?? "";
    const shown = ancestor(text, "m:eqArr") ? typed.replace(/[&#]/g, " ") : typed;
    // Without the space, a lone letter runs into its command, as in \sqrtx.
    text.textContent = shown.replace(/^[a-z]/i, " $&");
  }
  // Lines would run together, and a binomial coefficient would become a fraction.
  for (const lines of all(xml, "m:eqArr")) replace(lines, [stacked(children(lines, "m:e"))]);
  for (const paragraph of all(xml, "m:oMathPara")) {
    const lines = children(paragraph, "m:oMath");
    if (lines.length > 1) replace(paragraph, [build("m:oMath", {}, stacked(lines))]);
  }
  for (const fraction of all(xml, "m:f")) {
    const hasBar = attribute(child(fraction, "m:fPr", "m:type"), "m:val") !== "noBar";
    if (!hasBar) replace(fraction, [stacked(children(fraction, "m:num", "m:den"))]);
  }
  // Scripts before a symbol, as on an isotope, would be dropped along with it.
  for (const scripted of all(xml, "m:sPre")) {
    const scripts = build("m:sSubSup", {}, ...children(scripted, "m:sub", "m:sup"));
    replace(scripted, [scripts, ...inside(child(scripted, "m:e"))]);
  }
  // A bracket that is left open on purpose would be closed.
  for (const bracket of all(xml, "m:begChr", "m:endChr")) {
    if (!attribute(bracket, "m:val")) bracket.setAttribute("m:val", " ");
  }
  for (const accented of all(xml, "m:acc")) {
    const accent = attribute(child(accented, "m:accPr", "m:chr"), "m:val");
    if (!accent || KNOWN_ACCENTS.includes(accent)) continue;
    const base = children(accented, "m:e");
    const above = build("m:barPr", {}, build("m:pos", { "m:val": "top" }));
    const raised = build("m:sup", {}, build("m:t", {}, RAISED_ACCENTS[accent] ?? accent));
    replace(accented, [
      accent === OVERLINE ? build("m:bar", {}, above, ...base) : build("m:sSup", {}, ...base, raised),
    ]);
  }
}

const FUNCTION =
  /\\operatorname\{\{?((?:arc)?(?:sin|cos|tan)|sinh|cosh|tanh|cot|sec|csc|log|ln|exp|lim|max|min)\b/g;

/** officeparser's LaTeX on one line, without the spaces added above, and with functions known by name. */
export function tidyLatex(latex: string): string {
  return latex
    .replace(/\s+/g, " ")
    .replaceAll("{ ", "{")
    .replace(FUNCTION, (whole, name: string) =>
      whole.replace("\\operatorname", "").replace(name, `\\${name}`),
    )
    .trim();
}
