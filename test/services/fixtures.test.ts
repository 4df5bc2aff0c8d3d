import { readdirSync, readFileSync } from "node:fs";
import { digestOf } from "@/dev/sample/digest";
import { BACKUP_VERSION } from "@/services/backup/layout";
import { launch } from "@/test/support/launch";
import { restoreInto, storageOf } from "@/test/support/library";
import { FORMAT } from "@/utils/records/format";

const FIXTURES = readdirSync("test/fixtures");

test("today's formats have their fixtures", () => {
  expect(FIXTURES).toContain(`format-${FORMAT}-backup-${BACKUP_VERSION}`);
});

describe.each(FIXTURES)("%s", (folder) => {
  const read = (name) => readFileSync(`test/fixtures/${folder}/${name}`);
  const expected = JSON.parse(read("expected.json"));

  test("the stored library opens whole, with its settings", async () => {
    const stored = JSON.parse(read("stored.json"));
    const files = Object.entries(stored.files).map(([path, base64]) => [path, Buffer.from(base64, "base64")]);
    const app = await launch({ storage: storageOf({ keys: Object.entries(stored.keys), files }) });
    expect(await digestOf(app)).toMatchObject(expected);
    expect(app.settings.state.getState().readingSpeed).toBe("faster");
  });

  test("the backup restores whole", async () => {
    const app = await launch();
    await restoreInto(app, read("backup.zip"));
    expect(await digestOf(app)).toMatchObject(expected);
  });
});
