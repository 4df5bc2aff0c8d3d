import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "@/app/App";
import { fakeDevice } from "@/test/fakes/device";
import { settled } from "./launch";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Text outside a Text, which a browser shows and a phone refuses. */
const strayText = (tree) =>
  [tree ?? []]
    .flat()
    .flatMap((node) =>
      typeof node === "string" ? node : /Text/.test(node.type) ? [] : strayText(node.children),
    );

/** Does something to the app, and lets it settle. */
export async function step(action = () => undefined) {
  await act(async () => {
    await action();
    await settled();
  });
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(settled);
  expect(strayText(screen.toJSON())).toEqual([]);
}

export const wait = (ms) => step(() => jest.advanceTimersByTimeAsync(ms));

/** Renders the whole app on a fake phone. Takes a device, or `fakeDevice`'s options. */
export async function renderApp(options = {}) {
  const device = options.files ? options : fakeDevice(options);
  render(<App device={Promise.resolve(device)} />);
  await step();
  return { device, relay: device.transport, speaker: device.speaker, screenReader: device.screenReader };
}

export const control = (name, role = "button") =>
  screen.getAllByRole(role === "tab" && Platform.OS === "ios" ? "button" : role, { name }).at(-1);

export const press = (name, role = "button") => step(() => fireEvent.press(control(name, role)));

export const type = (label, text) => step(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Chooses one of a control's screen-reader actions. */
export const chooseAction = (element, label) =>
  step(() => {
    const { name } = element.props.accessibilityActions.find((action) => action.label === label);
    fireEvent(element, "accessibilityAction", { nativeEvent: { actionName: name } });
  });

/** Everything that takes a touch or text has a role, a label and a hint, and none is a bare translation key. */
export function expectLabelledControls() {
  const controls = screen.UNSAFE_root.findAll(
    ({ type: kind, props }) =>
      kind === "TextInput" || (typeof kind === "string" && (props.onClick || props.onAccessibilityAction)),
  );
  expect(controls.length).toBeGreaterThan(0);
  for (const { type: kind, props } of controls) {
    const words = expect.stringMatching(/^(?![a-z]+\.\w+)\S/);
    expect({
      role: kind === "TextInput" ? "input" : (props.role ?? props.accessibilityRole),
      label: props.accessibilityLabel ?? props["aria-label"],
      hint: props.accessibilityHint,
    }).toEqual({ role: expect.any(String), label: words, hint: words });
  }
}
