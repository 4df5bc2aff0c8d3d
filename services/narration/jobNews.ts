import type { Core } from "@/services/core";
import { failureText, titleOf } from "@/utils/wording";

/** Tells the student how each job ended. An item that is open shows its own news, and others get a toast. */
export function reportJobs({ jobs, narrator, notices, openItem, t }: Core): void {
  jobs.events.on("ended", (record, job, failure) => {
    const open = openItem.getState().id === record.id;
    const titled = (news: string) => t("jobs.elsewhere", { title: titleOf(t, record), news });
    // A document's job also ends at a pause, at a choice of pages and with pages that failed. Its screen says which.
    if (
      !failure &&
      job.type === "readDocument" &&
      !job.subject &&
      "status" in record &&
      record.status !== "described"
    ) {
      if (!open) notices.warn(titled(t("vision.unfinished")));
      return;
    }
    const news = failure ? failureText(t, failure) : t(`jobs.${job.type}.done`);
    if (!open) {
      if (failure) notices.warn(titled(news), "danger");
      else notices.confirm(titled(news));
    } else if (failure && failure.error !== "stopped") {
      narrator.say(news);
    } else {
      narrator.announce(news, job.type);
    }
  });
}
