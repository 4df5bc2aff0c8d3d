import type { LiteElement } from "@mathjax/src/js/adaptors/lite/Element.js";
import { liteAdaptor } from "@mathjax/src/js/adaptors/liteAdaptor.js";
import { STATE } from "@mathjax/src/js/core/MathItem.js";
import type { MmlNode } from "@mathjax/src/js/core/MmlTree/MmlNode.js";
import { RegisterHTMLHandler } from "@mathjax/src/js/handlers/html.js";
import { TeX } from "@mathjax/src/js/input/tex.js";
import "@mathjax/src/js/input/tex/ams/AmsConfiguration.js";
import "@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js";
import "@mathjax/src/js/input/tex/braket/BraketConfiguration.js";
import "@mathjax/src/js/input/tex/cancel/CancelConfiguration.js";
import "@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js";
import "@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js";
import "@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js";
import "@mathjax/src/js/input/tex/newcommand/NewcommandConfiguration.js";
import "@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js";
import "@mathjax/src/js/input/tex/upgreek/UpgreekConfiguration.js";
import { mathjax } from "@mathjax/src/js/mathjax.js";
import { SVG } from "@mathjax/src/js/output/svg.js";
import "@mathjax/src/js/util/asyncLoad/node.js";
import { ENVIRONMENTS, MACROS } from "./macros";

// prettier-ignore
const PACKAGES = [
  "base", "ams", "boldsymbol", "braket", "cancel", "configmacros",
  "gensymb", "mhchem", "newcommand", "textmacros", "upgreek",
];

/** Takes a decimal comma, written `3{,}5`, as part of its number. */
const NUMBER = /^(?:\d+(?:\{,\}\d+)*(?:\.\d+)?|\.\d+)/;
/** 12,000 is one number, but (100,200) is a point. */
const THOUSANDS = /(?<![\d,.([]|\\\{)\d{1,3}(?:,\d{3})+(?!\d|,\d)|\d{1,3}(?:,0\d\d)+(?!\d)/g;
const DEGREES = /\^\s*(?:\\circ(?![a-z])|\{\s*\\circ\s*\})/g;
/** After a number, a bare % is not meant to start a comment. */
const PERCENT = /(?<=\d(?: |\\,)?)%/g;
/** A worksheet's blank to fill in. As it stands, it breaks the formula or is spoken as a bar over it. */
const BLANK = /(?:\\?_){2,}|\\underline\{(?:\\(?:hspace|phantom)\{[^{}]*\}|\\q?quad|\\[ ,;]|[ ~])*\}/g;
/** Word processors write a variable as Unicode's mathematical italic. */
const ITALIC_LETTER = /(?<!\\[A-Za-z]+)[\u{1d434}-\u{1d467}ℎ]/gu;

RegisterHTMLHandler(liteAdaptor());

const output = new SVG({
  fontCache: "none",
  displayAlign: "left",
  displayOverflow: "linebreak",
  linebreaks: { inline: false, width: "13em" },
});

/** An input processor remembers macros and labels, so each formula gets a new one. */
function freshDocument() {
  const input = new TeX({
    packages: PACKAGES,
    macros: MACROS,
    environments: ENVIRONMENTS,
    numberPattern: NUMBER,
    formatError(_input: unknown, error: { message: string }) {
      throw new SyntaxError(error.message);
    },
  });
  return mathjax.document("", { InputJax: input, OutputJax: output });
}

function tidy(latex: string): string {
  const tidied = latex
    .replace(ITALIC_LETTER, (letter) => letter.normalize("NFKC"))
    .replace(BLANK, "{?}")
    .replace(DEGREES, "°")
    .replace(PERCENT, "\\%")
    .replace(THOUSANDS, (number) => number.replaceAll(",", "{,}"));
  // Outside an environment, a line break is drawn but neither spoken nor brailled.
  const hasLooseLines = latex.includes("\\\\") && !/\\(?:begin|substack)/.test(latex);
  return hasLooseLines ? `\\begin{aligned}${tidied}\\end{aligned}` : tidied;
}

/** Throws if the LaTeX is broken. */
export function parseLatex(latex: string): MmlNode {
  return freshDocument().convert(tidy(latex), { end: STATE.CONVERT });
}

/** MathJax's container, with an `svg` element inside. */
export function typesetLatex(latex: string): Promise<LiteElement> {
  return freshDocument().convertPromise(tidy(latex));
}
