import { PAPER, PAPER_MARGIN } from "@/constants/paper";

export const POINTS_PER_PIXEL = 0.75;

/** Pages are laid out side by side as CSS columns, which break as pages do. These are in pixels. */
export const PAGE_PITCH = Math.round(PAPER.a4.width / POINTS_PER_PIXEL);
const MARGINS = (2 * PAPER_MARGIN) / POINTS_PER_PIXEL;
const WIDTH = PAGE_PITCH - MARGINS;
const HEIGHT = PAPER.a4.height / POINTS_PER_PIXEL - MARGINS;

export type Mark = { box: DOMRect } & (
  | { kind: "word"; text: string; style: CSSStyleDeclaration }
  | { kind: "picture"; image: HTMLImageElement; style: CSSStyleDeclaration }
  | { kind: "cell" }
);

function* wordsOf(node: Node, style: CSSStyleDeclaration): Generator<Mark> {
  const range = new Range();
  function* split(text: string, offset: number, granularity: "word" | "grapheme"): Generator<Mark> {
    for (const { segment, index } of new Intl.Segmenter("en", { granularity }).segment(text)) {
      if (!segment.trim()) continue;
      range.setStart(node, offset + index);
      range.setEnd(node, offset + index + segment.length);
      const [box, more] = range.getClientRects();
      if (more && granularity === "word") yield* split(segment, offset + index, "grapheme");
      else if (box) yield { kind: "word", text: segment, box, style };
    }
  }
  yield* split(node.textContent ?? "", 0, "word");
}

function bulletBeside(item: DOMRect, style: CSSStyleDeclaration): Mark {
  const em = parseFloat(style.fontSize);
  const x = style.direction === "rtl" ? item.right + em / 2 : item.left - em;
  return { kind: "word", text: "•", style, box: new DOMRect(x, item.top + 0.2 * em, em / 2, 1.1 * em) };
}

function* marksIn(element: Element): Generator<Mark> {
  const style = getComputedStyle(element);
  const [box = element.getBoundingClientRect()] = element.getClientRects();
  if (element.matches("ul > li")) yield bulletBeside(box, style);
  if (element.matches("th, td")) yield { kind: "cell", box };
  if (element.localName === "img") yield { kind: "picture", image: element as HTMLImageElement, box, style };
  for (const child of element.childNodes) {
    yield* child.nodeType === Node.TEXT_NODE ? wordsOf(child, style) : marksIn(child as Element);
  }
}

/** Has the browser lay `html` out, unseen and with no script, and hands over what it would paint. */
export async function layOut(html: string, paint: (mark: Mark) => void): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), {
    srcdoc: html,
    sandbox: "allow-same-origin",
  });
  frame.style.cssText = "position: fixed; visibility: hidden";
  await new Promise((loaded) => document.body.appendChild(frame).addEventListener("load", loaded));
  try {
    const body = frame.contentDocument?.body;
    if (!body) throw new Error("The page to print did not load");
    // Columns follow the page's direction, and these must run to the right whatever the text does.
    const root = body.ownerDocument.documentElement;
    for (const child of body.children) child.setAttribute("dir", root.dir);
    root.dir = "ltr";
    body.style.cssText = `width: ${WIDTH}px; height: ${HEIGHT}px; columns: ${WIDTH}px; column-gap: ${MARGINS}px; column-fill: auto`;
    for (const mark of marksIn(body)) paint(mark);
  } finally {
    frame.remove();
  }
}
