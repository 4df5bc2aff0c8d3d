import { baseLanguage, type Language } from "@/contract/languages";
import { ENGLISH } from "./english";
import otherLanguages from "./otherLanguages.json";
import { SPANISH } from "./spanish";
import { chartRows, DISCRIMINANT, markdownTable, planetRows, QUADRATIC } from "./subjectMatter";

export type CannedTexts = typeof ENGLISH;
type Phrases = (typeof otherLanguages)["fr"];

/** Model-translated. */
const PHRASES: Partial<Record<string, Phrases>> = otherLanguages satisfies Record<
  Exclude<Language, "en" | "es">,
  Phrases
>;

/** Answers of every shape, from a language's few sentences. */
function composedFrom({ title, facts, ...notices }: Phrases): CannedTexts {
  const paragraph = facts.join(" ");
  const numbers = Array.from({ length: 10 }, (_, index) => `${index + 1}`);
  return {
    ...notices,
    lectureNotice: notices.notice,
    lecture: facts,
    aboutPage: paragraph,
    general: `${paragraph}\n\n${facts.map((fact, index) => `${index + 1}. ${fact}`).join("\n")}`,
    formula: `${QUADRATIC}\n\n${facts[0]} ${DISCRIMINANT}`,
    table: `<caption>${title}</caption>\n${markdownTable([[..."ABCDEF"], ...planetRows(numbers)])}`,
    chart: `${facts[0]}\n\n${facts[1]}\n\n${markdownTable([[..."ABC"], ...chartRows])}`,
    bullets: facts,
    medium: paragraph,
    detailed: facts.map((fact, index) => `## ${title} ${index + 1}\n\n${fact}`).join("\n\n"),
    fromMaterial: "",
    cardQuestion: notices.notice,
  };
}

export function cannedTexts(language: string): CannedTexts {
  const base = baseLanguage(language);
  if (base === "es") return SPANISH;
  const variants: Partial<Record<string, string>> = {
    pt: "pt-BR",
    zh: `zh-${new Intl.Locale(language).maximize().script}`,
  };
  const phrases = PHRASES[variants[base] ?? base];
  return phrases ? composedFrom(phrases) : ENGLISH;
}
