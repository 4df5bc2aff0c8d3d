import MarkdownIt from "markdown-it";
import cjkFriendly from "markdown-it-cjk-friendly";
import { literal, SENTENCE_BREAK } from "./marks";

const markdown = new MarkdownIt("zero").enable(["emphasis", "strikethrough"]).use(cjkFriendly);

const MAX_HELD_SENTENCES = 12;

const IMAGE = /!\[([^[\]]{0,600})\]\([^()]{0,600}\)/g;
/** Only what leads to an address, since `rows[i](x)` is code. */
const LINK =
  /\[([^[\]]{1,600})\]\(((?:https?:|mailto:|www\.|[#/])(?:[^\s()]|\([^\s()]{0,99}\)){0,600})(?: "[^"]{0,99}")?\)/g;
const FOOTNOTE = /\[\^(?=[1-9]\d?\])/g;
const ALERT = /^\[!(NOTE|TIP|IMPORTANT|WARNING|CAUTION)\]/;
const ADDRESS = /<(https?:\/\/[^\s<>]{1,600})>|https?:\/\/[^\s*<>]{0,600}[^\s*<>_~.,)]/g;

/** CommonMark leaves `**Note:**text` alone, and the rule for products below would leave `**P**ower`. */
const BOLD = /(?<![A-Za-z\d)])\*\*(?![\s*])([^*]{1,600})(?<!\s)\*\*|(?<=[a-z]{2})\*\*([a-z]{1,40})\*\*/g;
/** Products and powers, `COUNT(*)`, comments and globs, `__init__`, and blanks to fill in. */
const NOT_EMPHASIS =
  /(?<=[A-Za-z\d)\]])\*\*?(?=[A-Za-z\d(]|-\d)|\(\*\)|\/\*+(?![A-Za-z]{1,40}\*(?!\/))|(?<![A-Za-z*])\*\/|\b__[a-z][a-z_]{0,40}__\b|_{3,}/g;
const OPENER = /(?<![A-Za-z\d*_])(?:\*{1,3}|__?|~~)[^\s*_.,)]|\[[^[\])]{1,200}$/;
const CLOSER_AFTER_WIDE_STOP = new RegExp(`(?<=[。！？]) ${SENTENCE_BREAK} ([*_~]+)`, "g");
/** Bold that a truncated answer never closed. `**kwargs` is not. */
const UNCLOSED_BOLD = /(?<![\w*])\*{2,3}(?=[^\s*a-z])/g;

export const decodeEntities = (text: string) => markdown.utils.unescapeAll(text);

function linkText(_: string, text: string, address: string): string {
  return /^[#/]/.test(address) || address.endsWith(text) ? text : `${text} (${literal(address)})`;
}

/** The text without its emphasis, links and pictures, but with all their words. */
export function withoutEmphasis(text: string): string {
  if (!/[*_~[<]/.test(text)) return text;
  const guarded = text
    .replace(ALERT, "$1:")
    .replace(FOOTNOTE, "[")
    .replace(IMAGE, "$1")
    .replace(LINK, linkText)
    .replace(ADDRESS, (whole, bracketed?: string) => literal(bracketed ?? whole))
    .replace(BOLD, "$1$2")
    .replace(NOT_EMPHASIS, literal);
  if (!/[*_~]/.test(guarded)) return guarded;
  const tokens = markdown.parseInline(guarded, {})[0]?.children ?? [];
  return tokens.map((token) => token.content).join("");
}

/** Removes emphasis from sentences as they come. One that leaves emphasis open waits for the one that closes it. */
export class EmphasisRemover {
  private held: string[] = [];
  private plain = "";

  constructor(private readonly onSentence: (sentence: string) => void) {}

  push(sentence: string): void {
    this.held.push(sentence);
    // Emphasis that closes after a full-width stop starts the next sentence, and cannot close after a space.
    const joined = this.held
      .join(` ${SENTENCE_BREAK} `)
      .replace(CLOSER_AFTER_WIDE_STOP, `$1${SENTENCE_BREAK}`);
    this.plain = withoutEmphasis(joined);
    if (this.held.length >= MAX_HELD_SENTENCES || !OPENER.test(this.plain)) this.flush();
  }

  flush(): void {
    const sentences = this.plain.replace(UNCLOSED_BOLD, "").split(SENTENCE_BREAK);
    this.held = [];
    this.plain = "";
    for (const sentence of sentences) if (sentence.trim()) this.onSentence(sentence);
  }
}
