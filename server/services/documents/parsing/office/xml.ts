import type { Document, Element, Node } from "@xmldom/xmldom";

type Parent = Document | Element | undefined;

/** A copy, so that the tree can be changed while going through it. */
export const all = (parent: Parent, ...names: string[]): Element[] =>
  names.flatMap((name) => Array.from(parent?.getElementsByTagName(name) ?? []));

const isElement = (node: Node | null): node is Element => node?.nodeType === 1;

export const children = (parent: Element, ...names: string[]): Element[] =>
  Array.from(parent.childNodes)
    .filter(isElement)
    .filter(({ nodeName }) => names.includes(nodeName));

/** Follows a path of direct children. */
export function child(parent: Element | undefined, name: string, ...deeper: string[]): Element | undefined {
  let node = parent?.firstChild ?? null;
  while (node && node.nodeName !== name) node = node.nextSibling;
  if (!isElement(node)) return undefined;
  const [next, ...rest] = deeper;
  return next ? child(node, next, ...rest) : node;
}

export function ancestor(element: Element, ...names: string[]): Element | undefined {
  let node = element.parentNode;
  while (node && !names.includes(node.nodeName)) node = node.parentNode;
  return isElement(node) ? node : undefined;
}

export const attribute = (element: Element | undefined, name: string) =>
  element?.getAttribute(name) ?? undefined;

/** A Word setting, such as the "2" of `<w:ilvl w:val="2"/>`. */
export const setting = (parent: Element | undefined, name: string, ...deeper: string[]) =>
  attribute(child(parent, name, ...deeper), "w:val");

/** A Word switch is on when it is there, unless it says otherwise. */
export const isOn = (element: Element | undefined) =>
  element !== undefined && !["0", "false", "off"].includes(attribute(element, "w:val") ?? "");

export const byAttribute = (elements: Element[], name: string) =>
  new Map(elements.map((element) => [attribute(element, name), element]));

const SCHEMAS = "http://schemas.openxmlformats.org";
const NAMESPACES: Record<string, string> = {
  a: `${SCHEMAS}/drawingml/2006/main`,
  m: `${SCHEMAS}/officeDocument/2006/math`,
  p: `${SCHEMAS}/presentationml/2006/main`,
  r: `${SCHEMAS}/officeDocument/2006/relationships`,
  w: `${SCHEMAS}/wordprocessingml/2006/main`,
};
const namespaceOf = (name: string) => NAMESPACES[name.split(":", 1).join()] ?? null;

export type Build = (
  name: string,
  attributes?: Record<string, string>,
  ...content: (Node | string)[]
) => Element;

export function builder(xml: Document): Build {
  return (name, attributes = {}, ...content) => {
    const element = xml.createElementNS(namespaceOf(name), name);
    for (const [key, value] of Object.entries(attributes))
      element.setAttributeNS(namespaceOf(key), key, value);
    for (const item of content)
      element.appendChild(typeof item === "string" ? xml.createTextNode(item) : item);
    return element;
  };
}

/** With no nodes, it removes the element. */
export function replace(element: Element | undefined, nodes: Iterable<Node> = []): void {
  for (const node of Array.from(nodes)) element?.parentNode?.insertBefore(node, element);
  element?.parentNode?.removeChild(element);
}

export function insertAfter(element: Element | undefined, nodes: Iterable<Node>): void {
  const next = element?.nextSibling ?? null;
  for (const node of Array.from(nodes)) element?.parentNode?.insertBefore(node, next);
}

export function prepend(element: Element, nodes: Node[]): void {
  const first = element.firstChild;
  for (const node of nodes) element.insertBefore(node, first);
}
