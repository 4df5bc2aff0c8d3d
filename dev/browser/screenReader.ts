import type { ScreenReader } from "@/services/device/voice";
import { observed } from "./observed";

const KEPT_MS = 5000;

/** Announcements go to a live region, which a desktop screen reader speaks. */
export function createBrowserScreenReader(msPerCharacter: number): ScreenReader {
  const region = document.createElement("div");
  region.setAttribute("role", "log");
  region.setAttribute("aria-live", "polite");
  region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
  document.body.append(region);
  return {
    announce(text) {
      observed.heard.push({ by: "screenReader", text, at: performance.now() });
      const line = region.appendChild(Object.assign(document.createElement("p"), { textContent: text }));
      setTimeout(() => line.remove(), KEPT_MS);
      return new Promise((resolve) => setTimeout(resolve, text.length * msPerCharacter));
    },
    focus(view) {
      if (!(view instanceof HTMLElement)) return;
      if (!view.hasAttribute("tabindex")) view.tabIndex = -1;
      view.focus({ preventScroll: true });
    },
  };
}
