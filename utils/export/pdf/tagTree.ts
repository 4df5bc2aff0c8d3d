import { PDFHexString, type PDFContext, type PDFObject, type PDFRef } from "@cantoo/pdf-lib";
import type { Part, Run } from "@/utils/export/structure";
import { NO_INK } from "./inks";
import type { Printout } from "./printout";

// prettier-ignore
const TYPES = {
  paragraph: "P", fact: "P", equation: "P", code: "P", figure: "Div", item: "LI",
  table: "Table", caption: "Caption", head: "THead", body: "TBody", row: "TR", cell: "TD",
};

/** The tag that stands between a part's own and its content. */
const INNER_TYPES: Partial<Record<Part["role"], string>> = { item: "LBody", code: "Code" };

/** Spaces draw nothing, and a phone may draw an emoji as a picture, which has no ink. */
const MUST_BE_FOUND = /[\p{L}\p{N}]/u;

type Entries = Record<string, string | PDFObject | Record<string, string> | undefined>;

const textOf = (text: string | undefined) => (text === undefined ? undefined : PDFHexString.fromText(text));

function entriesOf(part: Part): Entries {
  if (part.role === "heading") return { S: `H${part.level}` };
  if (part.role === "list")
    return { S: "L", A: { O: "List", ListNumbering: part.ordered ? "None" : "Disc" } };
  if (part.role === "header")
    return { S: "TH", A: { O: "Table", Scope: part.of === "row" ? "Row" : "Column" } };
  return { S: TYPES[part.role] };
}

/** A printer's glyphs do not always map back to the text, as in Arabic or Hindi, so each run states its own. */
const runEntries = ({ text, formula }: Run): Entries =>
  formula
    ? { S: "Formula", Alt: textOf(text), Lang: textOf(formula.language) }
    : { S: "Span", ActualText: textOf(text) };

interface Tag {
  ref: PDFRef;
  hold(child: PDFObject): void;
}

/** A PDF's structure tree. It is built whole, and then each page's marked content is hung on it. */
export class TagTree {
  private readonly root: Tag;
  private readonly byPage;
  private readonly runs = new Map<number, Tag & { repeats: boolean; needed: boolean; found: boolean }>();

  constructor(
    private readonly context: PDFContext,
    private readonly printout: Printout,
  ) {
    this.byPage = context.obj([]);
    this.root = this.create({ Type: "StructTreeRoot", ParentTree: context.obj({ Nums: this.byPage }) });
    const whole = this.add(this.root, { S: "Document" });
    for (const part of printout.parts) this.addPart(whole, part, false);
  }

  /** A table's head is printed again on each of its pages, but is read once. */
  wants(ink: number): boolean {
    const run = this.runs.get(ink);
    return run !== undefined && !(run.repeats && run.found);
  }

  /** `key` is the page's StructParents, and `inks` are by marked-content id. */
  addPage(page: PDFRef, key: number, inks: readonly number[]): void {
    const owners = inks.map((ink, id) => {
      const run = this.runs.get(ink);
      if (!run) throw new RangeError(`No text has ink ${ink}`);
      run.found = true;
      run.hold(this.context.obj({ Type: "MCR", Pg: page, MCID: id }));
      return run.ref;
    });
    this.byPage.push(this.context.obj(key));
    this.byPage.push(this.context.register(this.context.obj(owners)));
  }

  /** Throws unless every run was found, since tags that leave text out would hide it from a screen reader. */
  finish(): PDFRef {
    const missing = [...this.runs.values()].filter((run) => run.needed && !run.found);
    if (missing.length > 0) throw new Error(`Runs of text not found in the PDF: ${missing.length}`);
    return this.root.ref;
  }

  private addPart(parent: Tag, part: Part, inHead: boolean): void {
    const outer = this.add(parent, { ...entriesOf(part), Lang: textOf(part.language) });
    const inner = INNER_TYPES[part.role];
    const holder = inner ? this.add(outer, { S: inner }) : outer;
    const repeats = inHead || part.role === "head";
    for (const child of part.children) {
      if ("role" in child) this.addPart(holder, child, repeats);
      else {
        const run = {
          ...this.add(holder, runEntries(child)),
          repeats,
          needed: MUST_BE_FOUND.test(child.text),
        };
        this.runs.set(this.printout.inks.get(child) ?? NO_INK, { ...run, found: false });
      }
    }
  }

  private add(parent: Tag, entries: Entries): Tag {
    const tag = this.create({ Type: "StructElem", P: parent.ref, ...entries });
    parent.hold(tag.ref);
    return tag;
  }

  private create(entries: Entries): Tag {
    const children = this.context.obj([]);
    const ref = this.context.register(this.context.obj({ ...entries, K: children }));
    return { ref, hold: (child) => children.push(child) };
  }
}
