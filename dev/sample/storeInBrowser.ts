import type { Page } from "@playwright/test";
import type { StoredLibrary } from "./library";

const FILES_AT_ONCE = 400;

/** Puts a library in the storage of the web app that `page` has open, and launches the app again. */
export async function storeInBrowser(page: Page, { keys, files }: StoredLibrary): Promise<void> {
  const left = [...files];
  while (left.length > 0) {
    await page.evaluate(
      (batch) =>
        Promise.all(batch.map(([path, content]) => window.deskRobin.device?.files.write(path, content))),
      left.splice(0, FILES_AT_ONCE),
    );
  }
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...keys],
  );
  await page.reload();
}
