const PLAIN = "0123456789+-−–=()";
const SCRIPTS = { "^": "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾", _: "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎" };
/** These are raised only by custom. */
const ORDINAL = /^(?:st|nd|rd|th|e|er|re|ème|o|[^\p{L}\p{N}]*)$/u;

/** Raised or lowered text in plain characters, so that 10² is not read as 102. */
export function scripted(text: string, sign: keyof typeof SCRIPTS): string {
  const core = text.trim();
  const small = [...core].map((character) => SCRIPTS[sign][PLAIN.indexOf(character)]);
  if (small.every(Boolean)) return text.replace(core, small.join(""));
  if (sign === "^" && ORDINAL.test(core)) return text;
  return text.replace(core, () => (core.length > 1 ? `${sign}(${core})` : sign + core));
}
