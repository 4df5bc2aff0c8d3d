import { type MmlNode, TextNode } from "@mathjax/src/js/core/MmlTree/MmlNode.js";
import { MATHML_ATTRIBUTES, MATHML_ELEMENTS } from "@/contract/mathml";
import { allowed, element, escapeXml } from "./xml";

export const EMPTY_ROW = element("mrow", {});

/** Gives markup to stand in for a node, from that of its children, or nothing to leave the node as it is. */
export type Rewrite = (node: MmlNode, children: string[]) => string | undefined;

/** Presentation MathML alone. Whatever else the LaTeX asked for is left out. */
export function writeMathml(node: MmlNode, rewrite?: Rewrite): string {
  if (node instanceof TextNode) return escapeXml(node.getText());
  const children = node.childNodes.map((child) => writeMathml(child, rewrite));
  const rewritten = rewrite?.(node, children);
  if (rewritten !== undefined) return rewritten;
  if (node.kind === "math")
    return element("math", { xmlns: "http://www.w3.org/1998/Math/MathML" }, children.join(""));
  if (MATHML_ELEMENTS.has(node.kind))
    return element(
      node.kind,
      allowed(node.attributes.getAllAttributes(), MATHML_ATTRIBUTES),
      children.join(""),
    );
  const filled = children.filter((child) => child !== EMPTY_ROW);
  // Elements such as msqrt and mtd take any number of children, and need no row round them.
  const implied = node.isInferred && node.parent.arity < 0 && node.parent.kind !== "TeXAtom";
  return implied || filled.length === 1 ? filled.join("") : element("mrow", {}, filled.join(""));
}
