import { fromByteArray } from "base64-js";
import type { Keeper } from "@/services/backup/transfer";
import { contentsOf } from "@/services/library/contents";
import { pathOf } from "@/services/library/folder";
import { cardsOf } from "@/services/study/deck";
import { filesOf } from "@/utils/records/items";

/** What a student would find in a library, by item, in a form that does not depend on how it is stored. */
export async function digestOf({ device, library }: Keeper): Promise<Record<string, unknown>> {
  const digest: Record<string, unknown> = {};
  for (const entry of library.catalog.all()) {
    digest[entry.id] = await library.view(entry, async (item, folder) => {
      const { kind, title, createdAt, courseId } = item;
      const media = filesOf(item).filter((name) => !name.endsWith(".json"));
      return {
        ...{ kind, title, createdAt, courseId },
        contents: await contentsOf(item, folder),
        cards: await cardsOf(item, folder),
        memo: await library.memos.get(item.id),
        bookmarks: item.kind === "recording" ? item.body.bookmarks : [],
        media: await Promise.all(
          media.map((name) => device.files.read(pathOf(item, name)).then(fromByteArray)),
        ),
      };
    });
  }
  return digest;
}
