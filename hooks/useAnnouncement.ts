import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "@/context/services";

/** Tells `text` when it appears or changes, on the screen that is in front. `spoken` text needs no screen reader. */
export function useAnnouncement(
  text: string | undefined,
  { topic, spoken }: { topic?: string; spoken?: boolean } = {},
) {
  const { narrator } = useServices();
  const focused = useIsFocused();
  useEffect(() => {
    if (!text || !focused) return;
    if (spoken) narrator.say(text);
    else narrator.announce(text, topic);
  }, [narrator, text, topic, spoken, focused]);
}
