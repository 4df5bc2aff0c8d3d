import { useIsFocused } from "@react-navigation/native";
import { useStore } from "zustand";
import { StatusLine } from "@/components/common/States";
import { useCondition, useServices } from "@/context/services";
import { LIMITS } from "@/contract/limits";
import { useWords } from "@/hooks/useWords";
import { requestsLeft } from "@/services/relay/usageCounter";

export function RequestsLeft() {
  const { t } = useWords();
  // A new day changes the figure with no event, so it is read again whenever the student comes back.
  useIsFocused();
  useCondition("foreground");
  const left = useStore(useServices().usage.state, requestsLeft);
  return (
    <StatusLine
      tone={left > LIMITS.reservedRequests ? "textMuted" : "warning"}
      text={t("settings.requestsLeft", { left, limit: LIMITS.dailyRequests })}
    />
  );
}
