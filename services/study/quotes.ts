import { TRANSCRIPT_SECTION, type Content } from "@/services/library/contents";
import type { Folder } from "@/services/library/folder";
import type { Library } from "@/services/library/library";
import { linesOf } from "@/services/search/itemText";
import { pageNumber, pageOf } from "@/utils/records/capture";
import type { Citation, SourceRef } from "@/utils/records/grounding";
import type { Item } from "@/utils/records/items";
import { quoteIn } from "@/utils/study/citations";
import type { Sentence } from "@/utils/study/excerpts";
import { isSource } from "./material";

/** Words of the student's material, read from the material itself. */
export interface Quoted extends Sentence {
  source: SourceRef;
  title: string;
}

/** One text of an item, without reading the rest of what may be a whole book. */
async function contentAt(
  item: Item<SourceRef["kind"]>,
  folder: Folder,
  section: string,
): Promise<Content | null> {
  if (item.kind === "recording") {
    return { role: "transcript", section: TRANSCRIPT_SECTION, text: await folder.text(item.transcript) };
  }
  const page = pageOf(item, section);
  if (!page) return null;
  const number = pageNumber(page, item.body.pages.indexOf(page));
  return { role: "page", section, number, text: await folder.text(page.description) };
}

/** Null if the source has been deleted or damaged, or no longer has those words. */
export const readQuote = (library: Library, citation: Citation): Promise<Quoted | null> =>
  library
    .view(citation.source, async (item, folder) => {
      const content = await contentAt(item, folder, citation.place.section);
      const quote = content && quoteIn(linesOf(content).filter(isSource), citation);
      return quote && { ...quote, source: citation.source, title: item.title };
    })
    .catch(() => null);
