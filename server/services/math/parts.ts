import { type EnrichedElement, toEnriched } from "speech-rule-engine";
import type { FormulaPart, PartRole } from "@/contract/formulas";

interface Outline {
  role: PartRole;
  /** The part as a formula of its own, or as one for each cell of a row. */
  mathml: string[];
  parts: Outline[];
}

/** The roles of a node's children, by the node's type in the engine's tree. The last one repeats. */
const ROLES: Record<string, PartRole[]> = {
  fraction: ["numerator", "denominator"],
  root: ["rootIndex", "radicand"],
  superscript: ["base", "exponent"],
  subscript: ["base", "subscript"],
  subsup: ["base", "subscript", "exponent"],
  limboth: ["operator", "lowerLimit", "upperLimit"],
  limlower: ["operator", "lowerLimit"],
  limupper: ["operator", "upperLimit"],
  bigop: ["operator", "contents"],
  integral: ["operator", "contents", "part"],
  appl: ["function", "argument"],
  matrix: ["row"],
  vector: ["row"],
  cases: ["line"],
  table: ["line"],
  multiline: ["line"],
  row: ["cell"],
};

const BRAILLE_SPACE = "\u2800";
const INFIX = new Set(["relseq", "multirel", "infixop"]);
/** Implied multiplication, function application, spacing and the commas of a list. */
const UNSEEN = /^[\s\u2061-\u2064,;.]*$/;

const read = (node: EnrichedElement, name: string) => node.getAttribute(`data-semantic-${name}`) ?? "";
const isSeen = (node: EnrichedElement) => !UNSEEN.test(node.textContent ?? "");
const isSum = (node: EnrichedElement) =>
  read(node, "type") === "infixop" && ["addition", "subtraction"].includes(read(node, "role"));

function rolesOf(node: EnrichedElement, childCount: number): PartRole[] {
  const type = read(node, "type");
  if (type === "relseq" || type === "multirel")
    return childCount === 2 ? ["leftSide", "rightSide"] : ["side"];
  if (isSum(node) || type === "prefixop" || type === "postfixop") return ["term"];
  if (type === "infixop" && ["multiplication", "implicit"].includes(read(node, "role"))) return ["factor"];
  return ROLES[type] ?? ["part"];
}

/** Without what the engine added, so that a part is spoken and brailled as it would be alone. */
function standalone(node: EnrichedElement): string[] {
  if (node.tagName === "mtr") return Array.from(node.childNodes).filter(isSeen).flatMap(standalone);
  const markup = node
    .toString()
    .replace(/<mo[^>]* data-semantic-added[^>]*>[^<]*<\/mo>| (?:data-[\w-]+|xmlns)="[^"]*"/g, "")
    .replace(/^<mtd[^>]*>|<\/mtd>$/g, "");
  return [`<math>${markup}</math>`];
}

/** A formula's parts. A level with one part would cost the student a step, so it is skipped. */
export function outlineOf(mathml: string, chemistry: boolean): Outline[] {
  const math = toEnriched(mathml);
  const nodes = [math, ...Array.from(math.getElementsByTagName("*"))].filter((node) => read(node, "id"));
  const byId = new Map(nodes.map((node) => [read(node, "id"), node]));
  const linked = (node: EnrichedElement, name: string) =>
    read(node, name)
      .split(",")
      .map((id) => byId.get(id));

  function part(node: EnrichedElement | undefined, role: PartRole): Outline[] {
    if (!node || !isSeen(node)) return [];
    return [{ role, mathml: standalone(node), parts: partsOf(node) }];
  }

  function level(node: EnrichedElement): Outline[] {
    const type = read(node, "type");
    const children = linked(node, "children");
    const signs = linked(node, "content");
    const roles = rolesOf(node, children.length);
    const parts = children.flatMap((child, at) => [
      // The engine nests a + b − c, which a student hears as three terms.
      ...(child && isSum(node) && isSum(child)
        ? level(child)
        : part(child, roles[at] ?? roles.at(-1) ?? "part")),
      ...(INFIX.has(type) ? part(signs[at], "operator") : []),
    ]);
    if (!parts[0]?.parts.length) return parts;
    const operators = () => signs.flatMap((sign) => part(sign, "operator"));
    if (type === "prefixop") return [...operators(), ...parts];
    return type === "postfixop" ? [...parts, ...operators()] : parts;
  }

  function partsOf(node: EnrichedElement): Outline[] {
    const parts = level(node);
    return parts.length > 1 ? parts : (parts[0]?.parts ?? []);
  }

  const root = nodes.find((node) => !read(node, "parent"));
  if (!root || !read(root, "children")) return [];
  const parts = chemistry ? downToTerms(partsOf(root)) : partsOf(root);
  // Only a lone letter or number has no parts. A root or a substance is worth drawing and brailling.
  return parts.length > 0 ? parts : part(root, "term");
}

const SIDES_AND_TERMS = new Set<PartRole>(["leftSide", "rightSide", "side", "term", "operator"]);

/** A reaction's sides and substances. A substance has no factors or arguments. */
const downToTerms = (outline: Outline[]): Outline[] =>
  outline.every(({ role }) => SIDES_AND_TERMS.has(role))
    ? outline.map((part) => ({ ...part, parts: downToTerms(part.parts) }))
    : [];

/** Every different formula in an outline. */
export const formulasIn = (outline: Outline[]): string[] => [
  ...new Set(outline.flatMap(({ mathml, parts }) => [...mathml, ...formulasIn(parts)])),
];

type Rendered = ReadonlyMap<string, string>;

export function renderParts(outline: Outline[], words: Rendered, nemeth: Rendered): FormulaPart[] {
  return outline.map(({ role, mathml, parts }) => ({
    role,
    words: mathml.map((formula) => words.get(formula)).join(", "),
    nemeth: mathml.map((formula) => nemeth.get(formula)).join(BRAILLE_SPACE),
    ...(parts.length > 0 && { parts: renderParts(parts, words, nemeth) }),
  }));
}
