import { exportItem } from "@/services/export/exportItem";
import { handoutOf } from "@/services/export/handoutOf";
import { newRecord } from "@/services/library/newRecord";
import { attachPrinter } from "@/test/fakes/printer";
import { heading, paragraph } from "@/test/fakes/relay";
import { putLecture } from "@/test/support/exportable";
import { grid } from "@/test/support/handouts";
import { launch } from "@/test/support/launch";
import { readTags } from "@/test/support/pdfTags";

let app;
let lecture;
beforeEach(async () => {
  app = await launch();
  lecture = await putLecture(app);
  attachPrinter(app.device);
});

const cached = () => [...app.storage.files.keys()].filter((path) => path.startsWith("cache/"));
const saved = (blocks, more = {}) => ({ language: "en", blocks, ...more });

function outline(item, contents) {
  const { blocks } = handoutOf(
    { t: app.t, language: "en" },
    { ...newRecord(app, "Cells"), ...item },
    contents,
  );
  return blocks.map(({ level = 0, sentences }) => "#".repeat(level) + sentences[0].text);
}

test("a document says what is missing from it", () => {
  const chart = { ...paragraph("A chart."), type: "figure", table: grid([["Day"]], { estimated: true }) };
  expect(
    outline({ kind: "capture", pageCount: 2, body: { source: { pageCount: 9 } } }, [
      {
        role: "page",
        number: 3,
        text: saved([heading("Cells", 1), chart], { warnings: ["glare"], truncated: true }),
      },
      { role: "page", number: 4, text: null },
      { role: "answer", question: "Why?", text: null },
    ]),
  ).toEqual([
    "##Page 3 of 9",
    app.t("warnings.glare"),
    "###Cells",
    "A chart.",
    expect.stringContaining("estimate"),
    "This text is incomplete.",
    "##Page 4 of 9",
    "This page has not been read.",
    "##Why?",
    "This question has no answer yet.",
  ]);
});

test("a lone page does not repeat its title", () => {
  const text = saved([heading("Cells", 1), heading("Walls", 3)]);
  expect(outline({ kind: "capture", pageCount: 1, body: {} }, [{ role: "page", number: 1, text }])).toEqual([
    "##Walls",
  ]);
});

test.each(["Why? ".repeat(99), "Fix:\n  print(1)"])(
  "a question too long for a heading is kept whole",
  (question) => {
    const lines = outline({ kind: "conversation" }, [
      { role: "answer", question, text: saved([paragraph("So.")]) },
    ]);
    expect(lines.slice(1)).toEqual([question, "##Answer", "So."]);
  },
);

test("a transcript's PDF has its facts, times and gaps, in the lecture's language", async () => {
  await app.library.update(lecture, ({ body }) => void (body.interruptions = [{ at: 65, seconds: 120 }]));
  const file = await exportItem(app, lecture, { format: "pdf", section: "transcript" });
  expect(file).toEqual({
    path: expect.stringMatching(/^cache\/.*\/Lab 1_2-transcript\.pdf$/),
    type: "application/pdf",
    untagged: false,
  });
  const pdf = await readTags(app.storage.files.get(file.path));
  expect(pdf).toMatchObject({ title: "Lab 1/2", language: "es" });
  expect(pdf.all("H2")).toMatchObject([{ text: "Transcript", language: "en" }]);
  expect(pdf.texts("P")).toEqual([
    expect.stringMatching(/^Date: \w+ \d+, \d{4}/),
    "Duration: 20 minutes",
    "Interrupted at 1:05. Time missed: 2 minutes.",
    "12:00 to 17:00 not transcribed",
    "[0:00] Buenos días a todos. Hoy hablamos de las células.",
    "12:00 to 17:00 not transcribed",
    "[17:00] Hasta mañana.",
  ]);
});

test("audio is shared as a copy under the lecture's title", async () => {
  const file = await exportItem(app, lecture, { format: "audio" });
  expect(file).toEqual({ path: expect.stringMatching(/\/Lab 1_2\.m4a$/), type: "audio/mp4" });
  expect([...app.storage.files.values()].filter((bytes) => String(bytes) === "sound")).toHaveLength(2);
});

test("only the last two exports are kept, and deleting an item removes them", async () => {
  const paths = [];
  while (paths.length < 12) paths.push((await exportItem(app, lecture, { format: "text" })).path);
  expect(cached()).toEqual(paths.slice(-2));
  await app.library.remove(lecture);
  expect(cached()).toEqual([]);
});

test.each([
  ["is cancelled", (controller) => controller.abort()],
  ["meets Delete All Data", () => app.deleteAllData()],
])("an export that %s leaves nothing", async (_name, interrupt) => {
  const controller = new AbortController();
  const { print } = app.device.documents;
  app.device.documents.print = async (html) => {
    await interrupt(controller);
    return print(html);
  };
  expect(await exportItem(app, lecture, { format: "pdf" }, { signal: controller.signal })).toBeNull();
  expect(cached()).toEqual([]);
});

test("a full phone gives its own error, and no half of a file", async () => {
  void app.storage.sabotage(1, "full");
  await expect(exportItem(app, lecture, { format: "html" })).rejects.toThrow("save_failed");
  expect(cached()).toEqual([]);
  expect(app.device.awake.size).toBe(0);
});
