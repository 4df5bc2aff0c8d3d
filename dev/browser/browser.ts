import { watchConditions } from "@/device/conditions";
import { realAdapters, type Addresses } from "@/device/phone";
import type { Device } from "@/services/device/device";
import { browserAudio } from "./audio";
import { browserDocuments } from "./documents";
import { createBrowserFiles } from "./files";
import { observed } from "./observed";
import { createBrowserScreenReader } from "./screenReader";
import { createBrowserSpeaker } from "./speaker";

const MEDIA_QUERIES = {
  highContrast: "(prefers-contrast: more)",
  reduceMotion: "(prefers-reduced-motion: reduce)",
};

/**
 * The real adapters, with stand-ins for what a browser lacks. The page's query plays the phone's settings:
 * `fontScale=2`, `screenReader=1`, `boldText=1`, `mail=none`, and `speechMs`, the time that a character takes.
 */
export async function openBrowser(addresses: Addresses): Promise<Device> {
  const query = new URLSearchParams(location.search);
  const conditions = watchConditions(addresses.relayUrl);
  conditions.setState({
    fontScale: Number(query.get("fontScale")) || 1,
    screenReader: query.get("screenReader") === "1",
    boldText: query.get("boldText") === "1",
  });
  for (const [name, media] of Object.entries(MEDIA_QUERIES)) {
    const match = matchMedia(media);
    conditions.setState({ [name]: match.matches });
    match.addEventListener("change", () => conditions.setState({ [name]: match.matches }));
  }

  // expo-camera mirrors a webcam's preview, which would show a page backwards.
  document.head.insertAdjacentHTML("beforeend", "<style>video { transform: none !important }</style>");

  const speechMs = Number(query.get("speechMs") ?? 55);
  const real = realAdapters({ ...addresses, conditions, files: createBrowserFiles() });
  const device: Device = {
    ...real,
    speaker: createBrowserSpeaker(speechMs),
    screenReader: createBrowserScreenReader(speechMs),
    audio: browserAudio(real),
    documents: browserDocuments(real),
    system: {
      ...real.system,
      async openSettings() {
        observed.settingsOpened += 1;
        alert("A phone opens its settings here. In a browser, change the permission beside the address bar.");
      },
      composeMail: async (mail) => query.get("mail") !== "none" && observed.mails.push(mail) > 0,
    },
  };
  window.deskRobin = Object.assign(observed, { device });
  return device;
}
