import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./dev/chromium";
import { CAMERA_FILE, MICROPHONE_FILE } from "./test/e2e/support/mediaFiles";

export default defineConfig({
  testDir: "test/e2e",
  tsconfig: "./tsconfig.json",
  globalSetup: "./test/e2e/support/makeMedia.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    permissions: ["camera", "microphone", "clipboard-read", "clipboard-write"],
    actionTimeout: 30_000,
    launchOptions: chromiumOptions({ video: CAMERA_FILE, audio: MICROPHONE_FILE }),
  },
  webServer: {
    command: "npm run preview",
    // Set, though empty, these keep a real provider and database in .env out of the tests.
    env: { PORT: "0", AI_BASE_URL: "", DATABASE_URL: "" },
    wait: { stdout: /Desk Robin is at (?<preview_url>\S+)/ },
    timeout: 600_000,
  },
});
