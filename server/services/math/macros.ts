const { raw } = String;

const contentOnly = ["{#2}", 2];
const dropped = ["", 1];

/** mhchem draws its arrows with a font of its own, whose characters mean nothing in speech, braille or MathML. */
const CHEMICAL_ARROWS = Object.entries({
  rightarrow: raw`\rightarrow`,
  leftarrow: raw`\leftarrow`,
  leftrightarrow: raw`\leftrightarrow`,
  leftrightarrows: raw`\rightleftarrows`,
  rightleftharpoons: raw`\rightleftharpoons`,
  Rightleftharpoons: raw`\rightleftharpoons`,
  Leftrightharpoons: raw`\rightleftharpoons`,
}).flatMap(([name, arrow]) => [
  [`mhchem${name}`, arrow],
  [`mhchemlong${name}`, arrow],
  [`mhchemx${name}`, [raw`\mathrel{\underset{#1}{\overset{#2}{${arrow}}}}`, 2, ""]],
]);

export const MACROS = {
  ...Object.fromEntries(CHEMICAL_ARROWS),
  // Links, styles and colours are left out: the phone draws formulas in its theme, and exports them in HTML.
  href: contentOnly,
  style: contentOnly,
  class: contentOnly,
  cssId: contentOnly,
  textcolor: contentOnly,
  colorbox: [raw`\text{#2}`, 2],
  color: dropped,
  require: dropped,
  label: dropped,
  // A real tag is set against the page's edge, and a picture has no page.
  tag: [raw`\qquad\text{(#1)}`, 1],
  // Models use these from packages that are not loaded.
  bm: [raw`\boldsymbol{#1}`, 1],
  abs: [raw`\left|#1\right|`, 1],
  norm: [raw`\left\|#1\right\|`, 1],
  ...Object.fromEntries([..."NZQRC"].map((set) => [set, raw`\mathbb{${set}}`])),
  dd: "d",
  dv: [raw`\frac{d #1}{d #2}`, 2],
  pdv: [raw`\frac{\partial #1}{\partial #2}`, 2],
  coloneqq: raw`\mathrel{:=}`,
  si: [raw`\mathrm{#1}`, 1],
  unit: [raw`\mathrm{#1}`, 1],
  SI: [raw`#1\,\mathrm{#2}`, 2],
};

const standIn = (name: string) => [raw`\begin{${name}}`, raw`\end{${name}}`];

export const ENVIRONMENTS = {
  dcases: standIn("cases"),
  multline: standIn("gathered"),
  "multline*": standIn("gathered"),
  math: ["", ""],
  displaymath: ["", ""],
};
