import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { Pictures } from "@/services/device/camera";

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
const MOST_PICTURES = 30;

export const pictures: Pictures = {
  async pick({ multiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      selectionLimit: MOST_PICTURES,
      quality: 1,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },
  async open(uri) {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    return {
      async save({ side, format, quality }) {
        const scale = side / Math.max(image.width, image.height);
        if (scale < 1) {
          const scaled = (length: number) => Math.max(1, Math.round(length * scale));
          const larger = image;
          image = await context
            .resize({ width: scaled(image.width), height: scaled(image.height) })
            .renderAsync();
          larger.release();
        }
        return (await image.saveAsync({ format: FORMATS[format], compress: quality })).uri;
      },
      release() {
        image.release();
        context.release();
      },
    };
  },
};
