import type { OfficeContentNode as OfficeNode } from "officeparser";
import { graphicPieces } from "./graphics";
import type { OfficeFile } from "./officeFile";
import { joined, type Piece, plain, tablePieces, type Written } from "./piece";
import { blockOf, inline, mergedRuns } from "./runs";

/** The only kind of label that Markdown counts with. Any other, such as "b)", stays in the item's text. */
const ARABIC_LABEL = /^\d{1,9}[.)] $/;
/** Word allows no more. */
const MOST_COLUMNS = 63;

const isBreak = (type: string) => (run: OfficeNode) =>
  run.type === "break" && run.metadata?.breakType === type;
const isPageBreak = isBreak("page");
const isPageTurn = isBreak("lastRenderedPage");

/** Turns officeparser's tree into blocks of the Markdown that the relay reads. */
export class PieceWriter {
  /** Whether Word noted where its pages fell when it last saved the file. */
  hasPrintedPages = false;
  private startsPage = false;
  private footnotes = 0;

  constructor(private readonly file: OfficeFile) {}

  write(nodes: OfficeNode[] = []): Piece[] {
    return nodes.flatMap((node) => {
      if (node.type === "table") return this.table(node);
      return this.paragraph(node.type === "image" ? { type: "paragraph", children: [node] } : node);
    });
  }

  /** A page break waits for the next thing that is printed. */
  private placed([first, ...rest]: Piece[]): Piece[] {
    if (!first) return [];
    const { startsPage } = this;
    this.startsPage = false;
    return [{ ...first, startsPage }, ...rest];
  }

  /** A paragraph stays whole, and its pictures and footnotes follow it. Only the author's own page break cuts it. */
  private paragraph(node: OfficeNode): Piece[] {
    const stretches: OfficeNode[][] = [[]];
    for (const run of node.children ?? []) {
      if (isPageBreak(run)) stretches.push([]);
      else stretches.at(-1)?.push(run);
    }
    if (node.notes) stretches[0]?.unshift({ type: "text", text: "", notes: node.notes });
    return stretches.flatMap((runs, index) => {
      const turn = runs.findIndex(isPageTurn);
      const turnsLater = turn > 0 && runs.slice(0, turn).some(({ text = "" }) => /\S\s+\S/.test(text));
      this.hasPrintedPages ||= turn >= 0;
      this.startsPage ||= index > 0 || (turn >= 0 && !turnsLater);
      const pieces = this.stretch(
        node,
        runs.filter((run) => !isPageTurn(run)),
      );
      this.startsPage ||= turnsLater;
      return pieces;
    });
  }

  private stretch(node: OfficeNode, runs: OfficeNode[]): Piece[] {
    const hasWords = runs.slice(1).some(({ text }) => text?.trim());
    const label = node.type === "list" && hasWords ? ARABIC_LABEL.exec(runs[0]?.text ?? "")?.[0] : undefined;
    const notes: OfficeNode[] = [];
    const written = mergedRuns(label ? runs.slice(1) : runs).flatMap((run) => {
      const marks = (run.notes ?? []).map(({ children: [first, ...rest] = [] }) => {
        const mark = `[${++this.footnotes}]`;
        notes.push(
          { type: "paragraph", children: [{ type: "text", text: `${mark} ` }, ...(first?.children ?? [])] },
          ...rest,
        );
        return plain(` ${mark}`);
      });
      return [inline(run), ...marks];
    });
    const graphics = runs.flatMap((run) =>
      run.type === "image" && run.metadata ? graphicPieces(this.file, run.metadata) : [],
    );
    return [
      ...this.placed([...blockOf(node, runs, joined(written), label), ...graphics]),
      ...this.write(notes),
    ];
  }

  /** A merged cell is repeated in each row that it covers, since rows are heard one at a time. */
  private table({ children: rows = [] }: OfficeNode): Piece[] {
    const cells = rows.flatMap((row) => row.children ?? []);
    // With one row or one column, it is a box round ordinary content.
    if (rows.length === 1 || cells.length === rows.length)
      return cells.flatMap((cell) => this.write(cell.children));
    let { startsPage } = this;
    const grid: Written[][] = rows.map(() => []);
    const graphics: Piece[] = [];
    for (const cell of cells) {
      if (cell.type !== "cell" || !cell.metadata) continue;
      const { row, col, rowSpan = 1, colSpan = 1 } = cell.metadata;
      const pieces = this.write(cell.children);
      startsPage ||= row === 0 && Boolean(pieces[0]?.startsPage);
      graphics.push(
        ...pieces.filter(({ inCell }) => !inCell).map((piece) => ({ ...piece, startsPage: false })),
      );
      const written = joined(
        pieces.flatMap(({ inCell }) => inCell ?? []),
        " ",
      );
      const columns = row === 0 ? Math.min(colSpan, MOST_COLUMNS) : 1;
      for (const line of grid.slice(row, row + rowSpan)) {
        for (let column = col; column < col + columns; column += 1) line[column] = written;
      }
    }
    this.startsPage = startsPage;
    return this.placed([...tablePieces(grid), ...graphics]);
  }
}
