import type { Status } from "@/components/common/States";
import { useCondition } from "@/context/services";
import { useWords } from "@/hooks/useWords";
import type { Job } from "@/utils/records/shared";

/** A job in a word or two, for a row of a list. */
export function useJobStatus(): (job: Job | undefined) => Status | undefined {
  const { t } = useWords();
  const online = useCondition("online");
  return (job) => {
    if (!job) return undefined;
    if (job.failure) return { tone: "danger", text: t("jobs.failed") };
    return online
      ? { tone: "textMuted", icon: "hourglass-outline", text: t(`jobs.${job.type}.working`) }
      : { tone: "warning", icon: "cloud-offline-outline", text: t(`jobs.${job.type}.waiting`) };
  };
}
