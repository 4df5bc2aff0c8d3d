jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  loadAsync: async () => undefined,
  isLoaded: () => true,
}));

// React Native's mock of Modal leaves out the events that a phone sends.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { createElement, useEffect, useEffectEvent } = jest.requireActual("react");
  function Modal({ visible, onShow, onDismiss, ...props }) {
    const { Platform } = jest.requireActual("react-native");
    const shown = useEffectEvent(() => onShow?.());
    const dismissed = useEffectEvent(() => Platform.OS === "ios" && onDismiss?.());
    useEffect(() => {
      if (!visible) return;
      shown();
      return () => void dismissed();
    }, [visible]);
    return visible ? createElement("Modal", props) : null;
  }
  return { __esModule: true, default: Modal };
});
