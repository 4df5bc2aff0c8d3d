import { AccessibilityInfo, AppState, Platform } from "react-native";
import { screenReader } from "@/device/screenReader";
import { emitNative } from "@/test/support/nativeEvents";

jest.useFakeTimers();

function announce(text) {
  const ended = jest.fn();
  void screenReader.announce(text).then(ended);
  return async (ms = 0) => {
    await jest.advanceTimersByTimeAsync(ms);
    return ended.mock.calls.length > 0;
  };
}

test("an announcement is queued, and ends when the system says that this one has", async () => {
  const hasEnded = announce("Answer ready");
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Answer ready", {
    queue: true,
  });
  emitNative(AccessibilityInfo, "announcementFinished", { announcement: "Something else" });
  expect(await hasEnded()).toBe(false);
  emitNative(AccessibilityInfo, "announcementFinished", { announcement: "Answer ready" });
  expect(await hasEnded()).toBe(true);
});

test("without word from the system, it ends after a time that fits its length", async () => {
  const hasEnded = announce("Ten signs.");
  expect(await hasEnded(Platform.OS === "ios" ? 1199 : 549)).toBe(false);
  expect(await hasEnded(1)).toBe(true);
});

test("it waits for no timer once the app has left the screen", async () => {
  const hasEnded = announce("Describing…");
  emitNative(AppState, "change", "background");
  expect(await hasEnded()).toBe(true);
});

test("focus is sent to the view itself", () => {
  const view = {};
  screenReader.focus(view);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, "focus");
});

test("an urgent announcement waits for nothing", () => {
  void screenReader.announce("5 minutes left", { urgent: true });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith("5 minutes left", {
    priority: "high",
  });
});
