import { MATHML_ATTRIBUTES, MATHML_ELEMENTS } from "@/contract/mathml";

const WHOLE = /^<math(?: [^<>]*)?>([^]+)<\/math>$/;
const TAG = /^(\/?)([a-z]+)((?: [a-z]+="[^"<>=]*")*)(\/?)>/;

/**
 * What is inside a stored formula's `math` element, or null unless it is written just as the relay writes it. A
 * restored backup can hold anything, and nothing here is repaired: the caller has the formula's words instead.
 */
export function trustedMathml(stored: string): string | null {
  const inside = WHOLE.exec(stored)?.[1];
  if (!inside) return null;
  const open: string[] = [];
  for (const piece of inside.split("<").slice(1)) {
    const [, closes, name = "", attributes = "", empty] = TAG.exec(piece) ?? [];
    if (name !== "mrow" && !MATHML_ELEMENTS.has(name)) return null;
    if (attributes.match(/ [a-z]+=/g)?.some((key) => !MATHML_ATTRIBUTES.has(key.slice(1, -1)))) return null;
    if (closes && open.pop() !== name) return null;
    if (!closes && !empty) open.push(name);
    // Inside these, a browser reads a tag as HTML, and would not close it where we do.
    if (!closes && /^m(i|n|o|text)$/.test(open.at(empty ? -1 : -2) ?? "")) return null;
  }
  return open.length === 0 ? inside : null;
}
