import type { TFunction } from "i18next";

/** "0.4 MB", "65 MB" or "2.1 GB", in the decimal units that a phone's own settings use. It never rounds down. */
export function sizeText(t: TFunction, bytes: number): string {
  const large = bytes > 999e6;
  const tenths = Math.ceil(bytes / (large ? 1e8 : 1e5));
  const size = large || tenths < 100 ? tenths / 10 : Math.ceil(tenths / 10);
  return t(large ? "space.gigabytes" : "space.megabytes", { size });
}

export const totalSize = (parts: readonly { size: number }[]) =>
  parts.reduce((sum, { size }) => sum + size, 0);
