import { baseLanguage } from "@/contract/languages";
import { EmphasisRemover } from "./emphasis";
import { SentenceCutter } from "./sentences";

/** A line this long that stops in mid-sentence was wrapped. A shorter one is a line of a poem or a form. */
const WRAPPED_LINE_CHARS = 50;

/** Running text, in as lines and out as sentences without emphasis. */
export class Prose {
  private readonly emphasis: EmphasisRemover;
  private readonly cutter: SentenceCutter;
  private lineLength = 0;

  constructor(language: string, onSentence: (sentence: string) => void) {
    this.emphasis = new EmphasisRemover(onSentence);
    this.cutter = new SentenceCutter(baseLanguage(language), (sentence) => this.emphasis.push(sentence));
  }

  get isMidSentence(): boolean {
    return /[^\p{STerm}:：*_"”\s][*_"”]*$/u.test(this.cutter.pending.trimEnd().slice(-6));
  }

  setLanguage(language: string): void {
    this.cutter.language = baseLanguage(language);
  }

  push(text: string): void {
    this.lineLength += text.length;
    this.cutter.push(text);
  }

  trimEnd(): void {
    this.cutter.trimEnd();
  }

  endLine(): void {
    if (this.isMidSentence) this.cutter.push(" ");
    else this.cutter.flush();
  }

  startLine(lowercase: boolean): void {
    if (!lowercase && this.lineLength < WRAPPED_LINE_CHARS) this.cutter.flush();
    this.lineLength = 0;
  }

  endSentence(): void {
    this.cutter.flush();
  }

  flush(): void {
    this.cutter.flush();
    this.emphasis.flush();
    this.lineLength = 0;
  }
}
