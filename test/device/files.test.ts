import { File, Paths } from "expo-file-system";
import { files } from "@/device/files";

// The library's own JavaScript runs here, on the in-memory disk that it ships for tests.

const bytes = (...values) => Uint8Array.from(values);
const read = async (path, range?) => [...(await files.read(path, range))];

test("writing makes the file and its folders, and replaces a longer file whole", async () => {
  await files.write("notes/a/text.json", "ग्रह 🪐");
  expect(await files.readText("notes/a/text.json")).toBe("ग्रह 🪐");
  await files.write("notes/b/sound", bytes(1, 2, 3, 4));
  await files.write("notes/b/sound", bytes(9));
  expect(await read("notes/b/sound")).toEqual([9]);
  expect(await files.list("notes")).toEqual(["a", "b"]);
  expect(await files.list("")).toContain("notes");
});

test("appending starts a missing file, and a range stops at the file's end", async () => {
  await files.append("cache/backup.zip", bytes(1, 2));
  await files.append("cache/backup.zip", bytes(0, 3, 4).subarray(1));
  expect(await files.size("cache/backup.zip")).toBe(4);
  expect(await read("cache/backup.zip", { offset: 1, length: 2 })).toEqual([2, 3]);
  expect(await read("cache/backup.zip", { offset: 3, length: 9 })).toEqual([4]);
  expect(await read("cache/backup.zip", { offset: 9, length: 9 })).toEqual([]);
});

test("what is missing has no size and no entries, and can be removed", async () => {
  await files.write("gone/deep/file", "text");
  await files.remove("gone");
  await files.remove("gone");
  expect(await files.size("gone/deep/file")).toBeNull();
  expect(await files.list("gone")).toEqual([]);
  await expect(files.readText("gone/deep/file")).rejects.toThrow();
});

test("a picker's copy is moved in, and sent by its uri", async () => {
  const { uri } = new File(Paths.cache, "picked photo.jpg");
  new File(uri).write("picture");
  await files.bringIn(uri, "cache/scratch/original");
  await files.copy("cache/scratch/original", "cache/other/copy");
  await files.move("cache/other/copy", "captures/1/page.jpg");
  expect([new File(uri).exists, await files.size("cache/other/copy")]).toEqual([false, null]);
  expect(await files.readText("captures/1/page.jpg")).toBe("picture");
  expect(await files.formFile("captures/1/page.jpg", "image/jpeg")).toEqual({
    uri: `${Paths.document.uri}captures/1/page.jpg`,
    name: "page.jpg",
    type: "image/jpeg",
  });
});

test.each(["Lab [1] ^ {2} | 3.pdf", "100% #1?.pdf", "درس ١.pdf"])(
  "%s keeps its name, in a uri that Java takes",
  async (name) => {
    await files.write(`cache/exports/${name}`, bytes(1));
    expect(await files.list("cache/exports")).toContain(name);
    expect(await files.uri(`cache/exports/${name}`)).toMatch(/^file:([\w/.!~*'()-]|%[0-9A-F]{2})+$/);
  },
);
