import { useEffect, useRef, useState } from "react";
import { useServices } from "@/context/services";
import { tidy } from "@/utils/tidy";

/** Typed text that survives leaving the screen, and the app. */
export function useDraft(memoId: string) {
  const { memos } = useServices().library;
  const [draft = "", setDraft] = useState<string>();
  const typed = useRef<string>(undefined);
  useEffect(() => {
    void memos.get(memoId).then((memo) => setDraft(typed.current ?? memo.draft));
  }, [memos, memoId]);
  const change = (text: string) => {
    typed.current = text;
    setDraft(text);
    // On a full disk the text is still in the field, and Send reports the failure.
    void tidy(memos.set(memoId, { draft: text }));
  };
  /** Takes this draft out of the field, and leaves whatever has been typed since. */
  const takeOut = () => change(typed.current?.replace(draft, "") ?? "");
  return { draft, change, takeOut };
}
