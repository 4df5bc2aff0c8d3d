import { TITLE_LENGTH } from "@/constants/titles";
import type { Core } from "@/services/core";
import { newRecord } from "@/services/library/newRecord";
import type { Recording } from "@/utils/records/recording";
import { trimTitle } from "@/utils/titles";
import { fullDateText } from "@/utils/wording";

/** A recording whose audio will be of the same type as the file at `source`. Without a name, it takes the date. */
export function newRecording(core: Core, source: string, name = ""): Recording {
  const date = fullDateText(core.translator.language, new Date().toISOString());
  return {
    ...newRecord(core, trimTitle(name, TITLE_LENGTH) || date),
    kind: "recording",
    audioPath: `audio.${source.split(".").pop()}`,
    durationSec: 0,
    status: "recording",
    transcript: null,
    language: null,
    body: { summaries: [], bookmarks: [], audioRemoved: false },
  };
}
