import { getDocumentAsync } from "expo-document-picker";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createDocuments } from "@/device/documents";
import { fakeDevice } from "@/test/fakes/device";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "file:///printed.pdf" })) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const documents = createDocuments(fakeDevice().files);

test.each([
  ["US", 612, 792],
  ["IN", 595, 842],
  [null, 595, 842],
])(
  "in region %s it prints %d by %d points, with margins and at full text size",
  async (regionCode, width, height) => {
    getLocales.mockReturnValue([{ regionCode }]);
    expect(await documents.print("<p>Hello</p>")).toBe("file:///printed.pdf");
    const margins = { top: 48, bottom: 48, left: 48, right: 48 };
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: "<p>Hello</p>",
      width,
      height,
      margins,
      textZoom: 100,
    });
  },
);

test("it shares a file by its address and type", async () => {
  await documents.share("cache/notes.txt", "text/plain");
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/notes.txt", { mimeType: "text/plain" });
});

test("backing out of the picker gives no file", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pick(["application/pdf"])).toBeNull();
});
