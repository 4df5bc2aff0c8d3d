import which from "which";

/** This replaces Playwright's own list, so the first line repeats what matters of that. */
const DISABLED_FEATURES = [
  "DestroyProfileOnBrowserClose,PaintHolding,Translate,MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled",
  // Each window would load its address bar's pop-ups, which takes as long as loading the app.
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup",
];

/** How the browser tests and the bench start the installed Chromium, with a camera and microphone that play files. */
export function chromiumOptions({ video, audio }: { video?: string; audio?: string } = {}) {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    ["chromium", "chromium-browser", "google-chrome"]
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH to it.");
  return {
    executablePath,
    args: [
      "--disable-gpu",
      "--disable-quic",
      `--disable-features=${DISABLED_FEATURES.join()}`,
      "--use-fake-device-for-media-stream",
      ...(video ? [`--use-file-for-fake-video-capture=${video}`] : []),
      ...(audio ? [`--use-file-for-fake-audio-capture=${audio}`] : []),
    ],
  };
}
