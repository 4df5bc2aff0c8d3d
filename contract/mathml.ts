/** All that a formula's `mathml` holds besides `math` and `mrow`: no links, styles or scripts. */
// prettier-ignore
export const MATHML_ELEMENTS: ReadonlySet<string> = new Set([
  "menclose", "mfrac", "mi", "mmultiscripts", "mn", "mo", "mover", "mpadded", "mphantom", "mprescripts", "mroot",
  "mspace", "msqrt", "mstyle", "msub", "msubsup", "msup", "mtable", "mtd", "mtext", "mtr", "munder", "munderover",
  "none",
]);

// prettier-ignore
export const MATHML_ATTRIBUTES: ReadonlySet<string> = new Set([
  "accent", "accentunder", "columnalign", "columnlines", "columnspacing", "depth", "displaystyle", "fence", "frame",
  "height", "largeop", "linethickness", "lspace", "mathvariant", "maxsize", "minsize", "movablelimits", "notation",
  "rowlines", "rowspacing", "rspace", "scriptlevel", "stretchy", "symmetric", "width",
]);
