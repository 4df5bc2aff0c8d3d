import type { Core } from "@/services/core";
import { failureText, titleOf } from "@/utils/wording";

/** Tells the student how each job ended. An item that is open shows its own news, and others get a toast. */
export function reportJobs({ jobs, narrator, notices, openItem, t }: Core): void {
  jobs.events.on("ended", (record, job, failure) => {
    const news = failure ? failureText(t, failure) : t(`jobs.${job.type}.done`);
    const elsewhere = t("jobs.elsewhere", { title: titleOf(t, record), news });
    if (openItem.getState().id !== record.id) {
      if (failure) notices.warn(elsewhere, "danger");
      else notices.confirm(elsewhere);
    } else if (failure && failure.error !== "stopped") {
      narrator.say(news);
    } else {
      narrator.announce(news, job.type);
    }
  });
}
