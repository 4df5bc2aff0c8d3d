import { baseLanguage } from "@/contract/languages";
import { sentenceEnd } from "./sentenceEnd";
import { Source, WAIT } from "./source";

/**
 * Hands on each sentence of streamed text as soon as its end is certain. `Intl.Segmenter` would split after "Dr.",
 * not split Thai, and cannot tell whether more text would change its mind.
 */
export class SentenceCutter {
  private source = new Source();

  constructor(
    public language: string,
    private readonly onSentence: (sentence: string) => void,
  ) {}

  /** The start of a sentence that has not ended. */
  get pending(): string {
    return this.source.slice(0, this.source.length);
  }

  push(text: string): void {
    this.source.push(text);
    this.cut();
  }

  trimEnd(): void {
    this.source.push(this.source.take(this.source.length).trimEnd());
  }

  /** Ends the sentence here. More text may follow. */
  flush(): void {
    this.source.end();
    this.cut();
    this.source = new Source();
  }

  private cut(): void {
    const { source } = this;
    while (source.length > 0) {
      const end = /\s/.test(source.char()) ? 1 : source.decide(() => sentenceEnd(source, this.language));
      if (end === WAIT) return;
      const sentence = source.take(end).trim();
      if (sentence) this.onSentence(sentence);
    }
  }
}

export function splitSentences(text: string, language: string): string[] {
  const sentences: string[] = [];
  const cutter = new SentenceCutter(baseLanguage(language), (sentence) => sentences.push(sentence));
  cutter.push(text);
  cutter.flush();
  return sentences;
}
