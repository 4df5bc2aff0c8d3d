import type { Core } from "@/services/core";
import type { Entry } from "@/services/library/entries";
import type { ItemText, Line } from "@/services/search/itemText";
import type { Search } from "@/services/search/search";
import { AppError } from "@/utils/failure";
import type { MaterialRef, SourceRef } from "@/utils/records/grounding";
import { piecesOf, type Excerpt, type Sentence } from "@/utils/study/excerpts";
import { tidy } from "@/utils/tidy";

const EXCERPT_CHARS = 1000;

type SourceEntry = Entry<SourceRef["kind"]>;

/** Summaries, answers and cards are the AI's own words, so they are never a source. */
export const isSource = (line: Line): line is Line & Sentence =>
  (line.role === "page" || line.role === "transcript") && line.place !== undefined;

function excerptsOf(source: SourceRef, { title, lines, folded, starts }: ItemText): Excerpt[] {
  const runs: { from: number; chars: number; section: string; sentences: Sentence[] }[] = [];
  lines.forEach((line, index) => {
    if (!isSource(line)) return;
    const { section } = line.place;
    let run = runs[runs.length - 1];
    if (run?.section !== section || run.chars >= EXCERPT_CHARS) {
      run = { from: index, chars: 0, section, sentences: [] };
      runs.push(run);
    }
    run.sentences.push(line);
    run.chars += line.text.length;
  });
  return runs
    .map(({ from, sentences }) => ({
      source,
      title,
      sentences,
      text: piecesOf(sentences).join(""),
      folded: folded.slice(starts[from], starts[from + sentences.length]),
    }))
    .filter(({ text }) => text.trim());
}

/** The pages and transcripts of an item or a course, as excerpts. An item is read again only after it changes. */
export class Material {
  private readonly known = new WeakMap<Entry, Promise<Excerpt[] | null>>();

  constructor(
    private readonly core: Pick<Core, "library" | "t">,
    private readonly search: Search,
  ) {}

  /** Reads ahead, so that a question need not wait for it. If something is wrong, that question will say so. */
  prepare(about: MaterialRef): void {
    void tidy(this.read(about));
  }

  /** `whole` is false if something is damaged, or an item of a course has no text yet. Rejects if there is no text at all. */
  async read(about: MaterialRef): Promise<{ excerpts: Excerpt[]; whole: boolean }> {
    const items: (Excerpt[] | null)[] = [];
    const entries = this.entriesOf(about);
    for (const entry of entries) items.push(await this.readItem(entry));
    const damaged = items.includes(null) || entries.some((entry) => this.search.isDamaged(entry));
    const excerpts = items.flatMap((item) => item ?? []);
    if (excerpts.length > 0) return { excerpts, whole: !damaged && items.every((item) => item?.length) };
    throw new AppError(damaged ? "damaged" : "no_text");
  }

  private entriesOf({ kind, id }: MaterialRef): SourceEntry[] {
    const { catalog } = this.core.library;
    if (!catalog.get(id)) throw new AppError("gone");
    const { capture, recording } = catalog.shelves;
    return [...capture, ...recording]
      .filter((entry) => (kind === "course" ? entry.courseId : entry.id) === id)
      .sort((a, b) => a.order - b.order);
  }

  private readItem(entry: SourceEntry): Promise<Excerpt[] | null> {
    const reading =
      this.known.get(entry) ??
      this.search.textOf(entry).then((text) => {
        if (!text) this.known.delete(entry);
        return text && excerptsOf({ kind: entry.kind, id: entry.id }, text);
      });
    this.known.set(entry, reading);
    return reading;
  }
}
