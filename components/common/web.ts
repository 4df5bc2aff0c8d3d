import { useLayoutEffect, type RefObject } from "react";
import { Platform } from "react-native";

// What react-native-web needs beyond the props that a phone takes.

export const ON_WEB = Platform.OS === "web";

/** DOM attributes, which React Native's types do not have. */
export const webProps = (props: object): object => (ON_WEB ? props : {});

/** It drops hints, and takes a disabled control out of the tab order, so these two are set on the element. */
export function useWebDescription(ref: RefObject<unknown>, hint: string, unavailable = false): void {
  useLayoutEffect(() => {
    if (!ON_WEB || !(ref.current instanceof Element)) return;
    ref.current.setAttribute("aria-description", hint);
    if (unavailable) ref.current.setAttribute("aria-disabled", "true");
    else ref.current.removeAttribute("aria-disabled");
  }, [ref, hint, unavailable]);
}

/** A browser also focuses what a pointer presses, and that needs no ring. */
export const focusedByKeyboard = (view: unknown) =>
  !ON_WEB || (view instanceof Element && view.matches(":focus-visible"));

/** Space presses only its buttons, and not its switches, radios or tabs. */
export const PRESS_ON_SPACE = webProps({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " " || !(event.target instanceof HTMLElement)) return;
    event.preventDefault();
    event.target.click();
  },
});
