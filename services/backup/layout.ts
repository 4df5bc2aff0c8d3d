import { z } from "zod";

// docs/formats.md describes this layout.
export const BACKUP_VERSION = 1;
export const MANIFEST_FILE = "desk-robin-backup.json";

/** In an item's folder, beside the files that the item names. */
export const ITEM_FILE = "item.json";
export const MEMO_FILE = "memo.json";

/** Every version's manifest has these, so that an older release can tell a newer backup from a damaged one. */
export const versionsSchema = z.object({ version: z.int().positive(), format: z.int().positive() });

export const manifestSchema = versionsSchema.extend({
  /** Each file's CRC-32, by path. The zip's own are worked out afresh when an edited folder is zipped again. */
  files: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** With the local date, written so that backups sort by it. */
export function backupNameOn(date: Date): string {
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return `desk-robin-backup-${local.toISOString().slice(0, 10)}`;
}
