import { tidy } from "@/utils/tidy";
import { clearLeftovers } from "./cache";
import { openCore, type Core } from "./core";
import type { Device } from "./device/device";
import { forgetUploads } from "./lectures/lectureJobs";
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
  /** Takes up what the last launch left, while the first screen shows. A step that fails is told, and the rest go on. */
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

  const handlers = {
    describe: describeJob(core),
    ask: askJob(core),
    doubleCheck: doubleCheckJob(core),
    readDocument: readDocumentJob(core, passwords),
    ...lectures.jobs,
    ...study.jobs,
  };

  let resumed: Promise<void> | undefined;
  async function takeUp() {
    const { jobs, library, notices, t } = core;
    // This goes first, before the student can have put anything new in the cache.
    await tidy(clearLeftovers(device.files));
    await forgetUploads(core);
    await notices.attempt(jobs.start(handlers));
    await notices.attempt(device.audio.prepare());
    const count = await notices.attempt(library.adoptStrays());
    if (count) notices.confirm(t("items.adopted", { count }));
    await notices.attempt(lectures.recover());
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
      passwords.clear();
      // Whatever a failed wipe leaves is hidden and goes later, so the app starts afresh in any case.
      await core.library.wipe().finally(async () => {
        await tidy(lectures.recorder.abandon());
        core.usage.forget();
        await core.settings.reset();
      });
    },
  };
}
