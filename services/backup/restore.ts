import { BACKUP_FOLDER } from "@/services/cache";
import type { Arrival } from "@/services/library/batch";
import { pathOf } from "@/services/library/folder";
import { filesOf, type Item } from "@/utils/records/items";
import { totalSize } from "@/utils/sizes";
import { tidy } from "@/utils/tidy";
import { Archive } from "./archive";
import { mergeCopies } from "./copies";
import { Refusal } from "./refusal";
import { requireSpace, requireWhole, type Keeper, type Transfer } from "./transfer";

/** For the progress bar: opening a file, or saving an item, counts as checking this many bytes. */
const STEP_WEIGHT = 100_000;

/**
 * Merges a backup into the library, wholly or not at all, and uses up the file. Resolves with the number of items
 * that it added or changed.
 */
export async function restore(keeper: Keeper, file: string, transfer: Transfer): Promise<number> {
  const { files } = keeper.device;
  const zipPath = `${BACKUP_FOLDER}/restoring.zip`;
  try {
    await files.remove(BACKUP_FOLDER);
    await files.move(file, zipPath);
    const archive = await Archive.open(files, zipPath);
    await keeper.library.adoptStrays();

    const arrivals: Arrival[] = [];
    const ids = new Set<string>();
    for (const path of archive.itemPaths()) {
      const item = await archive.item(path);
      if (ids.has(item.id)) throw new Refusal("altered");
      ids.add(item.id);
      const arrival = await arrivalOf(keeper, archive, item);
      if (arrival) arrivals.push(arrival);
      await transfer.advance();
    }

    await unpack(keeper, archive, arrivals, transfer);
    return await keeper.library.putAll(arrivals, () => transfer.advance(STEP_WEIGHT));
  } finally {
    await tidy(files.remove(BACKUP_FOLDER));
  }
}

/** What the backup's copy of an item adds to the library, if anything. It also stands in for a damaged item. */
async function arrivalOf(
  { device, library }: Keeper,
  archive: Archive,
  backedUp: Item,
): Promise<Arrival | null> {
  const entry = library.catalog.get(backedUp.id);
  if (entry && entry.kind !== backedUp.kind) throw new Refusal("altered");
  const old = entry && (await library.load(entry).catch(() => undefined));
  const item = mergeCopies(backedUp, old);
  const moves: Arrival["moves"] = [];
  const inUse = new Set(old && filesOf(old));
  for (const name of new Set(filesOf(item))) {
    const to = pathOf(item, name);
    const offered = archive.files.get(to);
    const size = await device.files.size(to);
    // A file in use never changes under its name, unless it was cut short. Any other may be half written.
    const lacking = size === null || (inUse.has(name) ? size < (offered?.size ?? 0) : size !== offered?.size);
    if (offered && lacking) moves.push({ from: `${BACKUP_FOLDER}/${item.id}-${name}`, to });
  }
  if (item === old && moves.length === 0) return null;
  return { item, entry, moves, memo: entry ? undefined : await archive.memo(item) };
}

/** Checks every byte of the backup, and sets aside the files that the library lacks. */
async function unpack(
  { device: { files } }: Keeper,
  archive: Archive,
  arrivals: Arrival[],
  transfer: Transfer,
) {
  const asides = new Map(arrivals.flatMap(({ moves }) => moves.map(({ from, to }) => [to, from])));
  await requireSpace(files, totalSize([...asides.keys()].flatMap((path) => archive.files.get(path) ?? [])));
  transfer.expect(
    totalSize([...archive.files.values()]) + (archive.files.size + arrivals.length) * STEP_WEIGHT,
  );
  for (const [path, entry] of archive.files) {
    const aside = asides.get(path);
    await archive.zip.unpack(entry, async (piece) => {
      if (aside) await files.append(aside, piece);
      await transfer.advance(piece.length);
    });
    if (aside) await requireWhole(files, aside, entry.size);
    await transfer.advance(STEP_WEIGHT);
  }
}
