import { getDocumentAsync } from "expo-document-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { FileStore } from "@/services/device/storage";
import type { Documents } from "@/services/device/system";

export const createDocuments = (files: FileStore): Documents => ({
  async pick(types) {
    const { assets } = await getDocumentAsync({ type: types, copyToCacheDirectory: true, base64: false });
    return assets?.[0] ?? null;
  },
  print: async (html) => (await printToFileAsync({ html })).uri,
  share: async (path, mimeType) => shareAsync(await files.uri(path), { mimeType }),
});
