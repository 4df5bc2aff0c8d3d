const ELEMENT =
  "(?:A[glrsu]|B[aeir]?|C[adlorsu]?|Fe?|G[ae]|H[eg]?|I|Kr?|Li|M[gno]|N[aei]?|O|P[bdtu]?|R[abn]|S[beinr]?|Ti|U|V|W|Xe|Zn)";
const COUNT = String.raw`(?:_\d+)?`;
const GROUP = String.raw`(?:${ELEMENT}${COUNT}|\((?:${ELEMENT}${COUNT})+\)${COUNT})`;
const SUBSTANCE = new RegExp(String.raw`^\d*${GROUP}+(?:\((?:s|l|g|aq)\))?$`);

const UPRIGHT = /\\(?:mathrm|text|rm)(?![a-z])/g;
const CHARGE = /\^\d*[+-]/g;
const BETWEEN_SUBSTANCES = /\+|→|⇌|\\(?:(?:long)?rightarrow|to|rightleftharpoons|leftrightarrow)/;

/** Whether a formula is `\ce`, or substances and reactions that were typed as ordinary math. */
export function isChemistry(latex: string): boolean {
  if (/\\ce\s*\{/.test(latex)) return true;
  const plain = latex.replace(UPRIGHT, "");
  const bare = plain.replace(/\\[,;! ]|[{}\s]/g, "");
  const uncharged = bare.replace(CHARGE, "");
  if (!uncharged.split(BETWEEN_SUBSTANCES).every((substance) => SUBSTANCE.test(substance))) return false;
  if (uncharged !== bare) return true;
  // In italics, F_2 may as well be a force and P_2V_2 a product, but few variables are called H or O.
  return /_\d/.test(bare) && (plain !== latex || /O|H_\d[A-Z]|[A-Z]H/.test(bare));
}

// prettier-ignore
const SIGNS = new Map(Object.entries({
  "+": "plus", "−": "minus", "→": "yields", "⟶": "yields", "←": "comes from", "↔": "resonates with",
  "⇌": "is in equilibrium with", "⇄": "is in equilibrium with", "↑": "gas", "↓": "precipitate", "⋅": "dot",
  "(": "open paren", ")": "close paren", "[": "open bracket", "]": "close bracket", "≡": "triple bond",
}));

/** Spells chemistry out in English. The speech engine would take H for a function and a charge for a power. */
export function spellChemistry(mathml: string): string {
  return mathml
    .replace(/(<mn>\d+<\/mn>)?<mo>[+−]<\/mo>(?=(?:<\/mrow>)*<\/msu(?:bsu)?p>)/g, " charge $& , ")
    .replace(/<[^>]*>/g, " ")
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/\S+/g, (token) => SIGNS.get(token) ?? token)
    .replace(/[\s\u2061-\u2064]+/g, " ")
    .replace(/ (?=,)|^ |[ ,]+$/g, "");
}
