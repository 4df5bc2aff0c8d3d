import { screen } from "@testing-library/react-native";
import { fakeDevice } from "@/test/fakes/device";
import { control, expectLabelledControls, press, renderApp } from "@/test/support/renderApp";

test("a screen that throws is replaced by a spoken explanation, and the app recovers", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const device = fakeDevice();
  const preview = jest.fn(() => {
    throw new Error("The lens fell off");
  });
  const { speaker } = await renderApp({ ...device, camera: { ...device.camera, Preview: () => preview() } });
  expect(screen.getByText("Error: The lens fell off")).toBeTruthy();
  expect(speaker.texts()).toEqual([expect.stringContaining("Your saved work is safe")]);
  expectLabelledControls();

  preview.mockImplementation(() => null);
  await press("Start again");
  expect(control("Capture")).toBeTruthy();
  logged.mockRestore();
});

test("storage that will not open is explained, and the launch can be tried again", async () => {
  const device = fakeDevice();
  jest.spyOn(device.keyValue, "getAllKeys").mockRejectedValueOnce(new Error("database is locked"));
  await renderApp(device);
  expect(screen.getByText(/could not open its storage/)).toBeTruthy();
  expect(device.system.hideSplash).toHaveBeenCalled();
  await press("Start again");
  expect(control("Capture")).toBeTruthy();
});
