import { useEffect, useRef, useState } from "react";
import { useServices } from "@/context/services";
import { tell } from "@/services/explore/tell";
import type { NoticeTone } from "@/services/narration/notices";
import type { Speech } from "@/utils/speech";

export interface GuideNotice {
  tone: NoticeTone;
  text: string;
}

/** The voice of an Explore sheet. A notice is shown until the next move. */
export function useGuide() {
  const services = useServices();
  const cutShort = useRef<() => void>(undefined);
  const [notice, setNotice] = useState<GuideNotice>();
  useEffect(() => {
    services.narrator.silence();
    return () => cutShort.current?.();
  }, [services]);

  function say(speech: readonly Speech[], shown?: GuideNotice) {
    cutShort.current = tell(services, speech);
    setNotice(shown);
  }

  return { notice, say, notify: (tone: NoticeTone, text: string) => say([{ text }], { tone, text }) };
}
