import { baseLanguage, languageTagSchema } from "@/contract/languages";
import { type Draft, Drafter, type Head, type Item, type TableDraft, textOf } from "./drafts";
import { languageByScript } from "./language";
import { Prose } from "./prose";
import type { Tag, Token } from "./scan/tokens";
import { isOfTable, TableCollector } from "./tableCollector";

const PARAGRAPH: Head = { type: "paragraph" };

/** Gives each sentence and table its block and its language. */
export class Structure {
  private readonly drafter = new Drafter();
  private readonly tables = new TableCollector(this.drafter, (table) => this.addTable(table));
  private readonly prose: Prose;
  /** The block that the next sentence would open. */
  private next: { head: Head; label?: string } = { head: PARAGRAPH };
  /** The block that has sentences and may get more. */
  private open?: Head;
  private listIndents: number[] = [];
  private declaredLanguage?: string;
  private inFigure = false;
  private estimated = false;

  constructor(
    private readonly language: string,
    private readonly onItem: (item: Item) => void,
  ) {
    this.prose = new Prose(language, (sentence) => {
      const text = this.next.head.type === "heading" ? sentence.replace(/ #+$/, "") : sentence;
      this.addSentence(this.drafter.draft(text));
    });
  }

  accept(token: Token): void {
    if (isOfTable(token)) this.begin(PARAGRAPH);
    if (this.tables.accept(token)) return;
    switch (token.kind) {
      case "text":
        return this.prose.push(token.text);
      case "formula":
        return this.prose.push(this.drafter.mark(token.formula));
      case "unspace":
        return this.prose.trimEnd();
      case "lineEnd":
        return this.next.head.type === "heading" ? this.begin(PARAGRAPH) : this.prose.endLine();
      case "line":
        if (token.indent === 0 && !token.lowercase) this.leaveList();
        return this.prose.startLine(token.lowercase);
      case "blank":
        return this.begin(PARAGRAPH);
      case "heading":
        // A main heading ends a figure that the model forgot to close.
        if (token.level <= 2 && this.open?.type === "figure") this.setFigure(false);
        this.listIndents = [];
        return this.begin({ type: "heading", level: token.level });
      case "item":
        return this.beginItem(token.indent, token.label);
      case "formulaLine":
        this.begin({ type: "formula" });
        this.addSentence([token.formula]);
        return this.begin(PARAGRAPH);
      case "code":
        return this.addCode(token.text);
      case "tag":
        return this.acceptTag(token);
    }
  }

  end(): void {
    this.tables.flush();
    this.begin(PARAGRAPH);
  }

  private begin(head: Head, label?: string): void {
    this.prose.flush();
    if (this.next.label) this.addSentence([]);
    this.next = { head, label };
    if (!this.inFigure) this.open = undefined;
  }

  private beginItem(indent: number, label?: string): void {
    this.listIndents = [...this.listIndents.filter((outer) => outer < indent - 1), indent];
    this.begin({ type: "list", ordered: Boolean(label), depth: this.listIndents.length - 1 }, label);
  }

  private leaveList(): void {
    if (this.next.head.type === "list") this.begin(PARAGRAPH);
    this.listIndents = [];
  }

  private setFigure(inFigure: boolean, estimated = false): void {
    this.begin(PARAGRAPH);
    this.open = undefined;
    this.inFigure = inFigure;
    this.estimated = estimated;
  }

  private acceptTag({ name, closing, attributes }: Tag): void {
    if (name === "figure") return this.setFigure(!closing, /estimated(?!=\W?false)/.test(attributes));
    if (name === "br" || name === "figcaption") return this.prose.endSentence();
    if (name === "p" && !closing && this.next.head.type === "list") return this.prose.endSentence();
    if (name !== "lang") return this.begin(PARAGRAPH);
    // A foreign word or two stay in their sentence.
    if (closing ? !this.declaredLanguage : this.prose.isMidSentence) return;
    this.prose.flush();
    const code = /([\w-]+)\W*$/.exec(attributes)?.[1]?.replaceAll("_", "-");
    this.declaredLanguage = languageTagSchema.safeParse(code).data;
    this.prose.setLanguage(this.declaredLanguage ?? this.language);
    if (this.open) this.begin(PARAGRAPH);
  }

  /** Set only where it is not the answer's. */
  private languageOf(text: string): { language?: string } {
    const expected = [this.open?.language, this.declaredLanguage, this.language].filter(
      (tag) => tag !== undefined,
    );
    const language = languageByScript(text, expected) ?? expected[0];
    return language && baseLanguage(language) !== baseLanguage(this.language) ? { language } : {};
  }

  private addSentence(draft: Draft): void {
    const { open, next, inFigure } = this;
    // A formula's words are in the answer's language, whatever stands round it.
    const spoken = next.head.type === "formula" ? {} : this.languageOf(textOf(draft));
    const opens = !open || (!inFigure && open.language !== spoken.language);
    const kind: Head = inFigure ? { type: "figure" } : open ? PARAGRAPH : next.head;
    const head = opens ? { ...kind, ...spoken } : open;
    this.open = head;
    this.next = { head: next.head };
    this.onItem({ kind: "sentence", head, opens, label: next.label, draft });
  }

  private addCode(line: string): void {
    const opens = this.open?.type !== "code";
    if (opens) this.setFigure(false);
    this.open = { type: "code" };
    this.onItem({ kind: "sentence", head: this.open, opens, draft: [line] });
  }

  private addTable(table: TableDraft): void {
    const content = table.rows.flat(2);
    if (content.length) {
      const ofFigure = this.open?.type === "figure";
      this.open = undefined;
      this.inFigure = false;
      const spoken = this.languageOf(textOf(content));
      this.onItem({ kind: "table", ...table, ...spoken, estimated: this.estimated, ofFigure });
    } else if (table.caption?.length) {
      this.addSentence(table.caption);
      this.begin(PARAGRAPH);
    }
  }
}
