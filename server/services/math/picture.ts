import { LiteElement, type LiteNode } from "@mathjax/src/js/adaptors/lite/Element.js";
import type { Formula } from "@/contract/formulas";
import { allowed, element, escapeXml } from "./xml";

const UNITS_PER_EM = 1000;
const MAX_SIDE_EM = 200;
const SHAPES = new Set(["path", "rect", "line", "polygon", "ellipse", "text"]);

// prettier-ignore
const ATTRIBUTES = new Set([
  "d", "transform", "x", "y", "width", "height", "x1", "y1", "x2", "y2", "cx", "cy", "rx", "ry", "points",
  "stroke-width", "font-size", "font-style", "font-weight",
]);

function viewBoxOf(svg: LiteElement) {
  const [x = 0, y = 0, width = 0, height = 0] = String(svg.attributes.viewBox).split(" ").map(Number);
  return { x, y, width, height };
}

/** What MathJax's style sheet would say of a table's rules, and whether a shape is only an outline. */
function strokeOf({ attributes }: LiteElement): Record<string, string> {
  if (attributes["data-line"] || attributes["data-frame"]) {
    const dashed = attributes.class === "mjx-dashed";
    return { fill: "none", "stroke-width": "70", ...(dashed && { "stroke-dasharray": "140" }) };
  }
  return attributes.fill === "none" ? { fill: "none" } : {};
}

/** MathJax crops the middle of a stretched sign with an inner `svg`. On a phone that is a view, so clip instead. */
function cropped(svg: LiteElement, content: string, clips: Set<string>): string {
  const box = viewBoxOf(svg);
  // Named for its shape, so that pictures in one web page may share an id.
  const id = `crop_${Object.values(box).join("_")}`;
  clips.add(element("clipPath", { id }, element("rect", box)));
  const shift = (axis: "x" | "y") => (Number(svg.attributes[axis] ?? 0) - box[axis]).toFixed(1);
  const clipped = element("g", { "clip-path": `url(#${id})` }, content);
  return element("g", { transform: `translate(${shift("x")},${shift("y")})` }, clipped);
}

function draw(node: LiteNode, clips: Set<string>): string {
  if (!(node instanceof LiteElement)) return escapeXml(node.value);
  if (node.attributes["data-bgcolor"] || node.attributes.d === "") return "";
  const content = node.children.map((child) => draw(child, clips)).join("");
  if (node.kind === "svg") return cropped(node, content, clips);
  const attributes = allowed(node.attributes, ATTRIBUTES);
  if (SHAPES.has(node.kind)) return element(node.kind, { ...attributes, ...strokeOf(node) }, content);
  const { transform } = attributes;
  return content && transform ? element("g", { transform }, content) : content;
}

/** MathJax's drawing as plain shapes in the text's colour, with no style, link or data of its own. */
export function pictureOf(container: LiteElement): Formula["picture"] {
  const [root] = container.children;
  if (!(root instanceof LiteElement)) return undefined;
  const box = viewBoxOf(root);
  const width = Math.ceil(box.width) / UNITS_PER_EM;
  const height = Math.ceil(box.height) / UNITS_PER_EM;
  if (![width, height].every((side) => side > 0 && side <= MAX_SIDE_EM)) return undefined;
  const clips = new Set<string>();
  const shapes = root.children.map((child) => draw(child, clips)).join("");
  const svg = element(
    "svg",
    { xmlns: "http://www.w3.org/2000/svg", viewBox: Object.values(box).join(" ") },
    (clips.size ? element("defs", {}, [...clips].join("")) : "") +
      element("g", { fill: "currentColor", stroke: "currentColor", "stroke-width": 0 }, shapes),
  );
  return { svg, width, height };
}
