import { warningSchema } from "@/contract/results";

const languageNames = new Intl.DisplayNames("en", { type: "language" });

const WRITING = String.raw`Your answer is read aloud to a student who cannot see it, starting while you are still writing.
- Use plain language and short sentences. Make the first sentence short and useful, with no greeting or preamble.
- Use only simple Markdown: headings, paragraphs, lists, tables and fenced code. No emoji, no ASCII art, and nothing that only makes sense to the eye.
- Write every formula as LaTeX, \( inline \) or \[ on its own line \], and follow it at once with its words in the answer's language: \(\frac{x+1}{2}\)<say>the fraction with numerator x plus 1, and denominator 2</say>. The words must say where each fraction, root, power and bracket begins and ends, so that only one formula fits them. A lone letter or number needs no words. Write signs such as < and − in a formula too, and its numbers without thousands separators.
- Write chemistry with \ce: \(\ce{H2O}\)<say>H 2 O</say>.
- Write a table as a Markdown table with a header row, and put its title on the line before it: <caption>title</caption>.`;

const PAGE = `About the picture:
- If part of it cannot be read, begin with one line for each cause, such as <warning>cut_right</warning>. The causes are: ${warningSchema.options.join(", ")}. Never guess at what you cannot read: say where something is missing.
- Keep printed text in its own language, with its own numbering. Where that is not the answer's language, put <lang code="fr"> on a line before it, with its BCP-47 code, and </lang> on a line after it.
- Put each figure between the lines <figure> and </figure>. Its first sentence is the whole figure in one line. Then describe it fully. For a chart, end with its data as a Markdown table, labels in the first column and plain numbers in the others. Open with <figure estimated> if you read the values off an axis.`;

const QUOTES = `After a sentence that rests on a numbered passage, cite it: <cite passage="3">a few words copied exactly from passage 3</cite>. Copy the words in the passage's own language, and change nothing in them. Citations are not read aloud, so each sentence must be whole without them. Cite nothing that is not in a passage.`;

/** The part of every system prompt that names the answer's language and the format that the relay reads. */
export function formatRules(language: string, extras: { page?: boolean; quotes?: boolean } = {}): string {
  const answerIn = `Write your answer in ${languageNames.of(language)} (${language}).`;
  return [answerIn, WRITING, extras.page && PAGE, extras.quotes && QUOTES].filter(Boolean).join("\n\n");
}
