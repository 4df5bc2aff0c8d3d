import { getDocumentAsync } from "expo-document-picker";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PAPER, PAPER_MARGIN } from "@/constants/paper";
import type { FileStore } from "@/services/device/storage";
import type { Documents } from "@/services/device/system";

const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export const createDocuments = (files: FileStore): Documents => ({
  async pick(types) {
    const { assets } = await getDocumentAsync({ type: types, copyToCacheDirectory: true, base64: false });
    return assets?.[0] ?? null;
  },
  async print(html) {
    const { uri } = await printToFileAsync({
      html,
      ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? "") ? PAPER.letter : PAPER.a4),
      // For iOS. Android takes its margins from the page's style.
      margins: { top: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN, right: PAPER_MARGIN },
      // Android's web view would otherwise follow the phone's text size, which can be smaller than usual.
      textZoom: 100,
    });
    return uri;
  },
  // Android goes by the media type. iOS goes by the name's extension, and ignores a UTI.
  share: async (path, mimeType) => shareAsync(await files.uri(path), { mimeType }),
});
