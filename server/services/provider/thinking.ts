const OPENERS = ["<think>", "<thinking>", "<thought>", "<reasoning>", "[THINK]", "◁think▷"];

/**
 * Drops the thinking that some models write before their answer, however the stream is cut. Once the answer has
 * begun, such a tag is content: a page about these models may well print one.
 */
export class ThinkingFilter {
  private held = "";
  private closer: string | undefined;
  private answering = false;

  /** Returns the part of the answer that is now certain. */
  push(text: string): string {
    if (this.answering) return text;
    this.held += text;
    for (;;) {
      if (this.closer) {
        const end = this.held.indexOf(this.closer);
        this.held = this.held.slice(end < 0 ? -this.closer.length : end + this.closer.length);
        if (end < 0) return "";
        this.closer = undefined;
      }
      this.held = this.held.trimStart();
      const opener = OPENERS.find((tag) => this.held.startsWith(tag));
      if (!opener) return OPENERS.some((tag) => tag.startsWith(this.held)) ? "" : this.end();
      this.closer = opener.replace(/^./, "$&/");
    }
  }

  /** Returns what was held back in case it opened a tag. */
  end(): string {
    if (this.answering || this.closer) return "";
    this.answering = true;
    return this.held;
  }
}
