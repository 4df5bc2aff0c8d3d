import type { Draft, Drafter, TableDraft } from "./drafts";
import { withoutEmphasis } from "./emphasis";
import type { Tag, Token } from "./scan/tokens";

const MAX_SPAN = 20;
const TABLE_TAGS = new Set(["table", "caption", "tr", "th", "td"]);

const spanOf = (attributes: string, name: string) =>
  Math.min(MAX_SPAN, Number(new RegExp(`${name}=\\D?(\\d+)`).exec(attributes)?.[1]) || 1);

export const isOfTable = (token: Token) =>
  token.kind === "row" || (token.kind === "tag" && TABLE_TAGS.has(token.name));

/** Holds a Markdown or HTML table, and the caption before it, until the table is whole. */
export class TableCollector {
  private table: TableDraft = { rows: [] };
  private isHtml = false;
  private piece?: { kind: "caption" | "row" | "cell"; text: string; attributes: string };
  /** By column, a cell that also fills rows below its own. */
  private tall = new Map<number, { cell: Draft; lastRow: number }>();

  constructor(
    private readonly drafter: Drafter,
    private readonly onTable: (table: TableDraft) => void,
  ) {}

  /** Whether the token was part of a table. */
  accept(token: Token): boolean {
    if (token.kind === "tag") return this.acceptTag(token);
    if (token.kind === "row") return this.start("row");
    const { piece, table } = this;
    if (piece) return this.extend(piece, token);
    if (!table.caption && !table.rows.length && !this.isHtml) return false;
    if (token.kind === "lineEnd" || (token.kind === "text" && !token.text.trim())) return true;
    if (token.kind === "blank" && (this.isHtml || !table.rows.length)) return true;
    this.flush();
    return false;
  }

  flush(): void {
    this.finishPiece();
    this.fillFromAbove();
    const { table } = this;
    this.table = { rows: [] };
    this.isHtml = false;
    this.tall.clear();
    if (table.caption || table.rows.length) this.onTable(table);
  }

  private extend(piece: NonNullable<typeof this.piece>, token: Token): boolean {
    if (token.kind === "text") piece.text += token.text;
    else if (token.kind === "formula" || token.kind === "formulaLine")
      piece.text += this.drafter.mark(token.formula);
    else if (token.kind === "code" || (token.kind === "blank" && /\S/.test(piece.text))) {
      this.finishPiece();
      return this.accept(token);
    } else if (token.kind === "lineEnd" && piece.kind !== "cell" && piece.text) this.finishPiece();
    else if (token.kind === "item") piece.text += ` ${token.label ?? ""} `;
    else if (piece.text && token.kind !== "blank") piece.text += " ";
    return true;
  }

  private acceptTag({ name, closing, attributes }: Tag): boolean {
    if (name === "caption" || name === "table") {
      this.finishPiece();
      const followsTable = !closing && !this.isHtml && this.table.rows.length > 0;
      const isSecondCaption = !closing && name === "caption" && this.table.caption;
      if (followsTable || isSecondCaption || (closing && name === "table")) this.flush();
      if (closing) return true;
      if (name === "caption") return this.start("caption");
      this.isHtml = true;
    } else if (name === "td" || name === "th") {
      if (!closing) return this.start("cell", attributes);
      this.finishPiece();
    } else if (name === "tr") {
      this.finishPiece();
      this.fillFromAbove();
      this.isHtml = true;
      if (!closing) this.table.rows.push([]);
    } else if (name === "figure" || (name === "lang" && !this.piece && !this.isHtml)) {
      if (closing || this.piece || this.table.rows.length) this.flush();
      return false;
    } else if (this.piece) this.piece.text += " ";
    else return this.isHtml;
    return true;
  }

  private start(kind: "caption" | "row" | "cell", attributes = ""): true {
    this.finishPiece();
    this.piece = { kind, text: "", attributes };
    return true;
  }

  private finishPiece(): void {
    const { piece, table } = this;
    if (!piece) return;
    this.piece = undefined;
    const draft = (text: string) => this.drafter.draft(withoutEmphasis(text.trim()));
    if (piece.kind === "caption") table.caption = draft(piece.text);
    else if (piece.kind === "cell") this.addCell(draft(piece.text), piece.attributes);
    else
      table.rows.push(
        piece.text
          .trim()
          .replace(/^\||\|$/g, "")
          .split("|")
          .map(draft),
      );
  }

  /** A merged cell is repeated, so that every cell keeps its own headers. */
  private addCell(cell: Draft, attributes: string): void {
    const { rows } = this.table;
    if (!rows.length) rows.push([]);
    this.fillFromAbove();
    const row = rows.at(-1) ?? [];
    const lastRow = rows.length + spanOf(attributes, "rowspan") - 1;
    for (let left = spanOf(attributes, "colspan"); left > 0; left -= 1) {
      this.tall.set(row.length, { cell, lastRow });
      row.push(cell);
    }
  }

  private fillFromAbove(): void {
    const { rows } = this.table;
    const row = rows.at(-1) ?? [];
    for (let above; (above = this.tall.get(row.length)) && above.lastRow >= rows.length;)
      row.push(above.cell);
  }
}
