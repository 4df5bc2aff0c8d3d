import type { ComponentType, Ref } from "react";

export type Permission = "granted" | "denied" | "undetermined";

export interface Shutter {
  /** Resolves with the photo's uri. */
  shoot(): Promise<string>;
}

export interface PreviewProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onError(): void;
}

export interface Camera {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Fills its parent, which must have the sensor's 3:4 shape: iOS crops the photo to the preview. */
  Preview: ComponentType<PreviewProps>;
}

/** A decoded picture, upright and without its metadata. */
export interface Picture {
  /** Writes a copy whose longest side is at most `side`, and resolves with its uri. Ask for larger copies first. */
  save(options: { side: number; format: "jpeg" | "png"; quality: number }): Promise<string>;
  release(): void;
}

export interface Pictures {
  /** The uris of the pictures chosen, in order. None if the student backed out. */
  pick(options: { multiple: boolean }): Promise<string[]>;
  /** Rejects if the file is not a picture. */
  open(uri: string): Promise<Picture>;
}
