import type { Prompt } from "@/server/services/provider/provider";
import { answerFromPassages, cardsFromPassages, questionIn } from "./fromPassages";
import { type CannedTexts, cannedTexts } from "./texts";

/** Math, a table or a chart, if the question names one in English or Spanish. */
function showpiece(question: string, texts: CannedTexts): string | null {
  if (/\b(f[oó]rmula|equation|ecuaci[oó]n|quadratic|cuadr[aá]tic)/i.test(question)) return texts.formula;
  if (/\btabl[ae]s?\b/i.test(question)) return texts.table;
  if (/\b(graph|chart|gr[aá]fic[ao])s?\b/i.test(question))
    return `<figure estimated>\n${texts.chart}\n</figure>`;
  return null;
}

export function cannedAnswer(prompt: Prompt): string {
  const texts = cannedTexts(prompt.language);
  const afterNotice = (body: string) => `${texts.notice}\n\n${body}`;
  switch (prompt.task) {
    case "quiz":
      return cardsFromPassages(prompt, texts);
    case "notes":
    case "summary-short":
      return [texts.notice, ...texts.bullets].map((bullet) => `- ${bullet}`).join("\n");
    case "summary-medium":
      return afterNotice(texts.medium);
    case "summary-detailed":
      return afterNotice(texts.detailed);
    case "chat":
      return afterNotice(
        answerFromPassages(prompt, texts) ?? showpiece(questionIn(prompt), texts) ?? texts.general,
      );
    default:
      return afterNotice(showpiece(questionIn(prompt), texts) ?? texts.aboutPage);
  }
}
