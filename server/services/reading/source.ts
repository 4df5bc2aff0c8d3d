/** What `Source.decide` gives when the answer depends on text that has not come yet. */
export const WAIT = Symbol("wait");

/**
 * Text that is still arriving. Rules look ahead as if it were all there, and a decision that looked past the end
 * is thrown away and made again later. So no result depends on where the stream was cut. Every look has a limit,
 * which keeps time linear.
 */
export class Source {
  private text = "";
  private at = 0;
  private ended = false;
  private starved = false;
  /** The last character taken. */
  previous = "";

  get length(): number {
    return this.text.length - this.at;
  }

  push(text: string): void {
    this.text = this.text.slice(this.at) + text;
    this.at = 0;
  }

  end(): void {
    this.ended = true;
  }

  /** `look` must change nothing, since it may be run again. */
  decide<Decision>(look: () => Decision): Decision | typeof WAIT {
    this.starved = false;
    const decision = look();
    return this.starved ? WAIT : decision;
  }

  /** Empty past the end. */
  char(offset = 0): string {
    if (offset >= this.length && !this.ended) this.starved = true;
    return this.text.charAt(this.at + offset);
  }

  has(word: string, offset = 0): boolean {
    for (let at = 0; at < word.length; at += 1) if (this.char(offset + at) !== word[at]) return false;
    return true;
  }

  /** Where a run of such characters ends. */
  skip(characters: RegExp, from: number, limit: number): number {
    let at = from;
    while (at < from + limit && characters.test(this.char(at))) at += 1;
    return at;
  }

  /** With no match, `found` is empty and `at` is where the search stopped. No match may lie inside another. */
  find(pattern: RegExp, from: number, limit: number): { at: number; found: string } {
    const window = this.slice(from, from + limit);
    const match = pattern.exec(window);
    if (!match && window.length < limit && !this.ended) this.starved = true;
    return { at: from + (match?.index ?? window.length), found: match?.[0] ?? "" };
  }

  /** Only what has come. */
  slice(from: number, to: number): string {
    return this.text.slice(this.at + from, this.at + to);
  }

  take(length: number): string {
    const taken = this.slice(0, length);
    this.at += taken.length;
    this.previous = taken.at(-1) ?? this.previous;
    return taken;
  }
}
