import { LIMITS } from "@/contract/limits";
import { summaryStyleSchema } from "@/contract/requests";
import type { Core } from "@/services/core";
import { defineJob } from "@/services/jobs/handler";
import { improvesOn, requireNoWorse, savedTextOf } from "@/services/jobs/live";
import { pathOf, type Folder } from "@/services/library/folder";
import type { Change, Library } from "@/services/library/library";
import { AppError, failureOf } from "@/utils/failure";
import { gapText } from "@/utils/gapText";
import { fillGaps, textWithGaps } from "@/utils/lectures/gaps";
import { timedText } from "@/utils/lectures/timedText";
import type { ItemRef } from "@/utils/records/items";
import { addJob } from "@/utils/records/jobs";
import { summaryOf, type Recording } from "@/utils/records/recording";
import { savedTextSchema, type SavedText } from "@/utils/records/shared";
import { tidy } from "@/utils/tidy";

/** The old transcript stays until the new one has come. Without a language, the relay listens for it. */
export const transcribeAgain = ({ library }: Core, ref: ItemRef<"recording">, language?: string) =>
  library.update(ref, (recording) => {
    recording.body.namedLanguage = language;
    addJob(recording, "transcribe");
  });

/** On a full disk the status cannot be saved, and the upload should go all the same. */
const mark = (library: Library, ref: ItemRef<"recording">, status: Recording["status"]) =>
  tidy(library.update(ref, (recording) => void (recording.status = status)));

/** No upload outlives the app. Call it before the jobs start, since they may have to wait for a connection. */
export async function forgetUploads({ library }: Core): Promise<void> {
  const entries = library.catalog.shelves.recording.filter(({ unfinished }) => unfinished);
  for (const record of await library.records(entries)) {
    if (record?.status === "transcribing") await mark(library, record, "saved");
  }
}

export const transcribeJob = ({ library }: Core) =>
  defineJob<"recording">({
    atOnce: 2,
    async run({ ref, language, call }) {
      await mark(library, ref, "transcribing");
      const { audioPath, body } = await library.load(ref);
      if (body.audioRemoved) throw new AppError("gone");
      try {
        const heard = await call(
          "transcribe",
          { language: body.namedLanguage },
          { file: pathOf(ref, audioPath) },
        );
        return async (recording, folder) => {
          const old = await folder.text(recording.transcript);
          const fresh = timedText(heard, language);
          // An old transcript in the wrong language is worth less than a gap.
          const misheard = body.namedLanguage && old?.language !== fresh.language;
          const mend = old?.blocks.length && fresh.gaps && !misheard;
          const transcript = mend ? fillGaps(old, heard) : fresh;
          requireNoWorse(transcript, old);
          recording.transcript = await folder.write(transcript);
          if (!mend) recording.language = heard.language;
          recording.durationSec = heard.durationSec || recording.durationSec;
        };
      } catch (error) {
        // The job may now wait for a connection. One that was stopped has been replaced or deleted.
        if (failureOf(error).error !== "stopped") void mark(library, ref, "saved");
        throw error;
      }
    },
  });

async function transcriptOf({ transcript }: Recording, folder: Folder): Promise<SavedText> {
  if (!transcript) throw new AppError("gone");
  return folder.read(transcript, savedTextSchema);
}

export function summarizeJob({ library, device, t }: Core) {
  /** A summary carries its transcript's gaps, so that it says what it cannot cover. */
  const store =
    (subject: string, summary: SavedText): Change<"recording"> =>
    async (recording, folder) => {
      const { gaps } = await transcriptOf(recording, folder);
      const others = recording.body.summaries.filter(({ style }) => style !== subject);
      recording.body.summaries = others.concat({
        id: device.system.newId(),
        recordingId: recording.id,
        style: summaryStyleSchema.parse(subject),
        text: await folder.write({ ...summary, ...(gaps && { gaps }) }),
        createdAt: new Date().toISOString(),
      });
    };

  return defineJob<"recording">({
    atOnce: 3,
    async run({ ref, subject, language, call }) {
      const text = textWithGaps(await library.view(ref, transcriptOf), (gap) => gapText(t, gap));
      if (text.length > LIMITS.summaryChars) throw new AppError("too_large");
      const reading = await call("summarize", { text, style: summaryStyleSchema.parse(subject), language });
      const summary = savedTextOf(reading, language);
      return async (recording, folder) => {
        requireNoWorse(summary, await folder.text(summaryOf(recording, subject)?.text));
        await store(subject, summary)(recording, folder);
      };
    },
    keep: (subject, partial) => async (recording, folder) => {
      const stored = await folder.text(summaryOf(recording, subject)?.text);
      if (partial && improvesOn(partial, stored)) await store(subject, partial)(recording, folder);
    },
  });
}
