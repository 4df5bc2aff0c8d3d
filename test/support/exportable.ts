import { newRecord } from "@/services/library/newRecord";
import { paragraph } from "@/test/fakes/relay";

const TRANSCRIPT = {
  language: "es",
  blocks: [paragraph("Buenos días a todos.", "Hoy hablamos de las células."), paragraph("Hasta mañana.")],
  times: [[0, 4], [1020]],
  gaps: [{ start: 720, end: 1020 }],
};

/** A lecture whose transcript has a gap, with a short summary. */
export function putLecture(app) {
  const lecture = {
    ...newRecord(app, "Lab 1/2"),
    ...{
      kind: "recording",
      audioPath: "none.m4a",
      durationSec: 1200,
      status: "saved",
      transcript: null,
      language: "es",
    },
    body: { summaries: [], bookmarks: [], audioRemoved: false },
  };
  return app.library.put(lecture, async (item, folder) => {
    item.audioPath = await folder.add("m4a", (path) => app.device.files.write(path, "sound"));
    item.transcript = await folder.write(TRANSCRIPT);
    const text = await folder.write({ language: "en", blocks: [paragraph("Cells divide.")] });
    item.body.summaries.push({
      id: crypto.randomUUID(),
      recordingId: item.id,
      style: "short",
      text,
      createdAt: item.createdAt,
    });
  });
}
