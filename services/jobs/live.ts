import type { StreamEvent } from "@/contract/events";
import { plainText, withChunk } from "@/contract/plainText";
import type { Reading } from "@/contract/results";
import { AppError } from "@/utils/failure";
import type { SavedText } from "@/utils/records/shared";
import type { Live } from "./handler";

export function withEvent(live: Live, { event, data }: StreamEvent): Live {
  switch (event) {
    case "message":
      return { ...live, blocks: withChunk(live.blocks, data) };
    case "warning":
      return data.page === live.page ? { ...live, warnings: [...live.warnings, data.warning] } : live;
    case "progress":
      return { ...live, progress: data };
    case "document":
      return { ...live, page: data.pages[0] };
    default:
      return live;
  }
}

export const savedTextOf = (
  { blocks, truncated, warnings }: Omit<Reading, "text">,
  language: string,
): SavedText => ({
  blocks,
  language,
  ...(truncated && { truncated }),
  ...(warnings?.length ? { warnings } : null),
});

/** Whether part of an answer should take the place of what is stored. A whole answer is never given up for it. */
export const improvesOn = (partial: SavedText, stored: SavedText | null | undefined) =>
  !stored ||
  (stored.truncated === true && plainText(partial.blocks).length >= plainText(stored.blocks).length);

/** Fails a job whose result was cut off or is empty, and would take the place of a fuller text. */
export function requireNoWorse(result: SavedText, stored: SavedText | null | undefined): void {
  const incomplete = result.truncated || result.blocks.length === 0;
  if (incomplete && stored?.blocks.length && !improvesOn(result, stored)) throw new AppError("less_complete");
}
