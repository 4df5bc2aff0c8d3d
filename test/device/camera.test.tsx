import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { camera } from "@/device/camera";

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: "undetermined" }),
    requestCameraPermissionsAsync: async () => ({ status: "denied" }),
  },
}));
jest.useFakeTimers();

function openPreview() {
  const shutter = createRef();
  const takePictureAsync = jest.fn(async () => ({ uri: "file:///shot.jpg" }));
  render(<camera.Preview ref={shutter} torch onError={jest.fn()} />, {
    createNodeMock: () => ({ takePictureAsync }),
  });
  return { shutter: shutter.current, takePictureAsync, view: screen.root.props };
}

test("a shot waits until the camera is ready", async () => {
  const { shutter, takePictureAsync, view } = openPreview();
  expect(view).toMatchObject({ facing: "back", ratio: "4:3", enableTorch: true });
  const shot = shutter.shoot();
  await jest.advanceTimersByTimeAsync(1000);
  expect(takePictureAsync).not.toHaveBeenCalled();
  view.onCameraReady();
  expect(await shot).toBe("file:///shot.jpg");
  expect(await shutter.shoot()).toBe("file:///shot.jpg");
});

test("a shot fails if the camera never starts", async () => {
  const shot = openPreview().shutter.shoot();
  await Promise.all([expect(shot).rejects.toThrow("did not start"), jest.advanceTimersByTimeAsync(5000)]);
});

test("permission is read without asking", async () => {
  expect([await camera.permission(), await camera.askPermission()]).toEqual(["undetermined", "denied"]);
});
