import type { Handout } from "./handout";
import { escapeHtml, tag } from "./markup";
import { trustedMathml } from "./mathml";
import { writePage } from "./page";
import { structureOf, type Part, type Run } from "./structure";

const style = `
:root { color-scheme: light dark; }
body { max-width: 42em; margin: auto; padding: 1em; font-size: 1.25rem; overflow-wrap: break-word; }
math { font-family: math, "DejaVu Math TeX Gyre"; font-size: 1.15em; white-space: normal; }
[mathvariant^=bold] { font-weight: bold; }`;

function writeRun({ text, formula }: Run, holder: Part): string {
  if (!formula) return escapeHtml(text);
  const lang = formula.language;
  const mathml = trustedMathml(formula.mathml ?? "");
  if (!mathml) return tag("span", { lang }, escapeHtml(text));
  return tag(
    "math",
    { alttext: text, lang, display: holder.role === "equation" ? "block" : undefined },
    mathml,
  );
}

export const htmlOf = (handout: Handout) => writePage(handout, structureOf(handout), { style, writeRun });
