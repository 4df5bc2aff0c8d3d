import { Camera as ExpoCamera, CameraView, type PermissionResponse } from "expo-camera";
import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type { Camera, Permission, PreviewProps } from "@/services/device/camera";

const permissionOf = ({ status }: PermissionResponse): Permission => status;

const START_MS = 5000;

/** A shot before the camera is ready fails on iOS, and never settles on Android. */
function createReadiness() {
  let reached = () => {};
  const ready = new Promise<void>((resolve) => (reached = resolve));
  const wait = () =>
    new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error("The camera did not start")), START_MS);
      void ready.then(() => clearTimeout(timer)).then(resolve);
    });
  return { reached, wait };
}

function Preview({ ref, torch, onError }: PreviewProps) {
  const view = useRef<CameraView>(null);
  const [readiness] = useState(createReadiness);
  useImperativeHandle(ref, () => ({
    async shoot() {
      await readiness.wait();
      if (!view.current) throw new Error("The camera is closed");
      return (await view.current.takePictureAsync({ quality: 0.95, imageType: "jpg" })).uri;
    },
  }));
  // `autofocus="on"` would focus once and then lock, so focus is left at its default.
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      enableTorch={torch}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={readiness.reached}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  permission: () => ExpoCamera.getCameraPermissionsAsync().then(permissionOf),
  askPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(permissionOf),
  Preview,
};
