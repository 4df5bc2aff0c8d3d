import { strToU8, zipSync } from "fflate";

const SCHEMAS = "http://schemas.openxmlformats.org";
const NAMESPACES = Object.entries({
  w: `${SCHEMAS}/wordprocessingml/2006/main`,
  wp: `${SCHEMAS}/drawingml/2006/wordprocessingDrawing`,
  p: `${SCHEMAS}/presentationml/2006/main`,
  a: `${SCHEMAS}/drawingml/2006/main`,
  c: `${SCHEMAS}/drawingml/2006/chart`,
  dgm: `${SCHEMAS}/drawingml/2006/diagram`,
  r: `${SCHEMAS}/officeDocument/2006/relationships`,
  m: `${SCHEMAS}/officeDocument/2006/math`,
  mc: `${SCHEMAS}/markup-compatibility/2006`,
  a14: "http://schemas.microsoft.com/office/drawing/2010/main",
}).map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`);

export const part = (root, content) => `<${root} ${NAMESPACES.join(" ")}>${content}</${root}>`;

/** Each link's id is its target, and its type is the letters of the target's name. */
function links(targets, type?) {
  const link = (target) =>
    `<Relationship Id="${target}" Target="${target}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type ?? /([a-z]+)\d*\.\w+$/i.exec(target)[1]}"/>`;
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets.map(link).join("")}</Relationships>`;
}

export function officeZip(main, parts) {
  const entries = Object.entries({ "_rels/.rels": links([main], "officeDocument"), ...parts });
  return zipSync(
    Object.fromEntries(
      entries.map(([name, data]) => [name, typeof data === "string" ? strToU8(data) : data]),
    ),
  );
}

const within = (folder, parts) =>
  Object.fromEntries(Object.entries(parts).map(([name, data]) => [`${folder}/${name}`, data]));

export const docx = (body, parts = {}) =>
  officeZip("word/document.xml", {
    "word/document.xml": part("w:document", `<w:body>${body.join("")}</w:body>`),
    "word/_rels/document.xml.rels": links(Object.keys(parts)),
    ...within("word", parts),
  });

export const shapes = (root, content) => part(root, `<p:cSld><p:spTree>${content}</p:spTree></p:cSld>`);

/** The slides' files are numbered backwards, as after they were put in another order. */
export function pptx(slides, parts = {}) {
  const name = (index) => `slide${slides.length - index}.xml`;
  const targets = slides.map((_, index) => `slides/${name(index)}`);
  const order = targets.map((target) => `<p:sldId r:id="${target}"/>`).join("");
  const files = slides.flatMap(({ content, linked = [] }, index) => [
    [`slides/${name(index)}`, shapes("p:sld", content)],
    [`slides/_rels/${name(index)}.rels`, links(linked)],
  ]);
  return officeZip("ppt/presentation.xml", {
    "ppt/presentation.xml": part("p:presentation", `<p:sldIdLst>${order}</p:sldIdLst>`),
    "ppt/_rels/presentation.xml.rels": links(targets),
    ...within("ppt", { ...Object.fromEntries(files), ...parts }),
  });
}

export const HALF =
  "<m:oMath><m:f><m:num><m:r><m:t>x</m:t></m:r></m:num><m:den><m:r><m:t>2</m:t></m:r></m:den></m:f></m:oMath>";

export const cellsOf = ({ header, rows }) =>
  [header, ...rows].map((row) => row.map(({ text, formulas }) => formulas?.[0].latex ?? text));
