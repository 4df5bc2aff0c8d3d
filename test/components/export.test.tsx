import { render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { MoreMenu } from "@/components/common/MoreMenu";
import { ExportPdfButton } from "@/components/export/ExportPdfButton";
import { useExportMenu } from "@/components/export/useExportMenu";
import { LookProvider } from "@/context/look";
import { ServicesProvider } from "@/context/services";
import { attachPrinter, lastShared } from "@/test/fakes/printer";
import { putLecture } from "@/test/support/exportable";
import { launch } from "@/test/support/launch";
import { readTags } from "@/test/support/pdfTags";
import { control, expectLabelledControls, press, step, wait } from "@/test/support/renderApp";

function Exports({ recording, part }) {
  const { entries, sheets } = useExportMenu(recording);
  return (
    <>
      <ExportPdfButton recording={recording} part={part} />
      <MoreMenu entries={entries} />
      {sheets}
    </>
  );
}

async function show(part, change = () => undefined) {
  const app = await launch();
  const recording = await app.library.update(await putLecture(app), change);
  const shown = [];
  app.notices.events.on("shown", (text) => shown.push(text));
  attachPrinter(app.device);
  render(
    <ServicesProvider value={app}>
      <I18nextProvider i18n={app.translator}>
        <LookProvider>
          <Exports recording={recording} part={part} />
        </LookProvider>
      </I18nextProvider>
    </ServicesProvider>,
  );
  return { ...app.device, shown };
}

async function openExport() {
  await press("More");
  await press("Export");
}

/** Printing waits until the returned function is called. */
function holdPrinter({ print }) {
  const printNow = print.getMockImplementation();
  let release;
  print.mockImplementation((html) => new Promise((resolve) => (release = () => resolve(printNow(html)))));
  return () => step(release).then(() => wait(100));
}

test("a summary's PDF is made once, with its style and the transcript's gaps", async () => {
  const device = await show("short");
  const finish = holdPrinter(device.documents);
  await press("Export Summary PDF");
  await press("Export Summary PDF");
  expect(screen.getByRole("progressbar", { name: "Exporting…" })).toBeTruthy();
  expectLabelledControls();
  await finish();

  expect(device.documents.share).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole("progressbar")).toBeNull();
  expect(device.screenReader.announced).toEqual(["Exporting…", "The file is ready to share."]);
  const { bytes, ...file } = lastShared(device);
  expect(file).toEqual({ name: "Lab 1_2-summary-short.pdf", type: "application/pdf" });
  const pdf = await readTags(bytes);
  expect(pdf.texts("H2")).toEqual(["Short summary"]);
  expect(pdf.texts("P").slice(1)).toEqual([
    "Duration: 20 minutes",
    "12:00 to 17:00 not transcribed",
    "Cells divide.",
  ]);
});

test("a PDF in which some text is not found is shared as printed, and the student is told", async () => {
  const device = await show("transcript");
  attachPrinter(device, { lost: 1 });
  await press("Export Transcript PDF");
  await wait(100);
  expect(lastShared(device)).toMatchObject({
    name: "Lab 1_2-transcript.pdf",
    bytes: device.documents.printed,
  });
  expect(device.shown.at(-1)).toMatch(/no headings or tables for screen readers/);
  expect(device.speaker.texts()).toEqual([device.shown.at(-1)]);
});

test.each([
  ["transcript", "Export Transcript PDF", "There is no transcript yet."],
  ["detailed", "Export Summary PDF", "There is no summary in this style yet."],
])("with no %s text, %s says why it is unavailable", async (part, label, reason) => {
  const { speaker, documents } = await show(part, (item) => void (item.transcript = null));
  await press(label);
  expect(speaker.texts()).toEqual([reason]);
  expect(documents.print).not.toHaveBeenCalled();
});

test("the More menu exports a lecture's summaries and transcript together", async () => {
  const device = await show("short", (item) => void (item.body.audioRemoved = true));
  await openExport();
  expectLabelledControls();
  expect(control(/^Audio, The audio was removed/)).toBeDisabled();
  await press("Plain text");
  expect(screen.queryByText("Plain text")).toBeNull();
  expect(lastShared(device).name).toBe("Lab 1_2.txt");
  expect(String(lastShared(device).bytes)).toContain(
    "Short summary\n\nCells divide.\n\nTranscript\n\n[0:00] Buenos",
  );
});

test("Cancel stops an export", async () => {
  const { documents, shown } = await show("short");
  const finish = holdPrinter(documents);
  await openExport();
  await press("PDF");
  await press("Cancel");
  await finish();
  expect(documents.share).not.toHaveBeenCalled();
  expect(shown).toEqual([]);
});

test("a failed export closes the sheet, so that its error is seen and heard", async () => {
  const { documents, shown, speaker } = await show("short");
  documents.print.mockRejectedValue(new Error("No web view"));
  await openExport();
  await press("PDF");
  expect(screen.queryByText("PDF")).toBeNull();
  expect(shown).toEqual(["Something went wrong. Try again."]);
  expect(speaker.texts()).toEqual(shown);
});
