import { clearLeftovers } from "./backup/backups";
import { openCore, type Core } from "./core";
import type { Device } from "./device/device";
import { clearExportsOnDelete } from "./export/exportFolder";
import { createLectures } from "./lectures/lectures";
import { reportJobs } from "./narration/jobNews";
import { Search } from "./search/search";
import { createStudy } from "./study/study";
import { readDocumentJob } from "./vision/documentJob";
import type { Passwords } from "./vision/documents";
import { askJob, describeJob, doubleCheckJob } from "./vision/pageJobs";

/** The whole app, less its screens. */
export interface Services extends Core {
  passwords: Passwords;
  lectures: ReturnType<typeof createLectures>;
  search: Search;
  study: ReturnType<typeof createStudy>;
  /** Takes up what the last launch left. It is not awaited at launch, so that the first screen need not wait. */
  resume(): Promise<void>;
  deleteAllData(): Promise<void>;
}

export async function openServices(device: Device): Promise<Services> {
  const core = await openCore(device);
  const passwords: Passwords = new Map();
  const lectures = createLectures(core);
  const search = new Search(core);
  const study = createStudy(core, search);
  reportJobs(core);
  clearExportsOnDelete(core);

  let resumed: Promise<void> | undefined;
  async function takeUp() {
    await core.jobs.start({
      describe: describeJob(core),
      ask: askJob(core),
      doubleCheck: doubleCheckJob(core),
      readDocument: readDocumentJob(core, passwords),
      ...lectures.jobs,
      ...study.jobs,
    });
    await device.audio.prepare();
    const count = await core.library.adoptStrays();
    if (count > 0) core.notices.confirm(core.t("items.adopted", { count }));
    await lectures.recover();
    await clearLeftovers(core);
  }

  return {
    ...core,
    passwords,
    lectures,
    search,
    study,
    resume: () => (resumed ??= takeUp()),
    async deleteAllData() {
      core.narrator.silence();
      await lectures.abandon();
      await core.library.wipe();
      passwords.clear();
      core.usage.forget();
      await core.settings.reset();
    },
  };
}
