import { Camera as ExpoCamera, CameraView, type PermissionResponse } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { Camera, Permission, PreviewProps } from "@/services/device/camera";

const permissionOf = ({ status }: PermissionResponse): Permission => status;

function Preview({ ref, torch, onError }: PreviewProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async shoot() {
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
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  permission: () => ExpoCamera.getCameraPermissionsAsync().then(permissionOf),
  askPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(permissionOf),
  Preview,
};
