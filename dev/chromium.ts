import which from "which";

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
      "--use-fake-device-for-media-stream",
      ...(video ? [`--use-file-for-fake-video-capture=${video}`] : []),
      ...(audio ? [`--use-file-for-fake-audio-capture=${audio}`] : []),
    ],
  };
}
