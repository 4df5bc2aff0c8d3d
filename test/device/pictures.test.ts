import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { pictures } from "@/device/pictures";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

/** As on both platforms, a context keeps each resize, and each render is an object to release. */
async function open(size) {
  const held = new Set();
  const shared = (members) => {
    held.add(members);
    return { ...members, release: () => held.delete(members) };
  };
  const render = ({ width, height }) =>
    shared({
      width,
      height,
      saveAsync: async ({ format, compress }) => ({ uri: `${width}x${height}@${compress}.${format}` }),
    });
  const context = shared({ resize: (to) => (size = to) && context, renderAsync: async () => render(size) });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { held, picture: await pictures.open("file:///photo") };
}

test("a photo and then its thumbnail keep their shape, and every bitmap is released", async () => {
  const { picture, held } = await open({ width: 3024, height: 4032 });
  expect(await picture.save({ side: 1600, format: "jpeg", quality: 0.8 })).toBe("1200x1600@0.8.jpeg");
  expect(await picture.save({ side: 400, format: "jpeg", quality: 0.8 })).toBe("300x400@0.8.jpeg");
  picture.release();
  expect(held.size).toBe(0);
});

test.each([
  [{ width: 800, height: 600 }, "800x600@1.png"],
  [{ width: 9000, height: 2 }, "1600x1@1.png"],
])("%j is neither enlarged nor shrunk to nothing", async (size, saved) => {
  const { picture } = await open(size);
  expect(await picture.save({ side: 1600, format: "png", quality: 1 })).toBe(saved);
});

test("the gallery gives untouched copies in the order chosen, or none", async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: "file:///b" }, { uri: "file:///a" }] });
  expect(await pictures.pick({ multiple: true })).toEqual(["file:///b", "file:///a"]);
  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { quality: 1, allowsMultipleSelection: true, orderedSelection: true },
  ]);
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pictures.pick({ multiple: false })).toEqual([]);
});
