import { scratchPath } from "@/services/cache";
import type { Device } from "@/services/device/device";
import { AppError, failAs } from "@/utils/failure";
import { tidy } from "@/utils/tidy";

/**
 * Lets the student choose a file, and hands it to `keep` with its name less the extension. Whatever `keep` does not
 * move into the library is removed. Resolves with null if the student backed out.
 */
export async function pickFile<Result>(
  { documents, files, system }: Device,
  { types, maxBytes }: { types: string[]; maxBytes: number },
  keep: (file: { path: string; name: string }) => Promise<Result>,
): Promise<Result | null> {
  const picked = await documents.pick(types);
  if (!picked) return null;
  const [, name = picked.name, extension = "bin"] = /^(.+)\.(\w{1,5})$/.exec(picked.name) ?? [];
  const path = scratchPath({ system }, extension.toLowerCase());
  try {
    await files.bringIn(picked.uri, path).catch(failAs("save_failed"));
    if (((await files.size(path)) ?? 0) > maxBytes) throw new AppError("too_large");
    return await keep({ path, name });
  } finally {
    await tidy(files.remove(path));
  }
}
