import { useEffect, useState } from "react";
import { useServices } from "@/context/services";

/** Typed text that survives leaving the screen, and the app. */
export function useDraft(memoId: string): [string, (text: string) => void] {
  const { memos } = useServices().library;
  const [draft, setDraft] = useState<string>();
  useEffect(() => {
    void memos.get(memoId).then((memo) => setDraft((typed) => typed ?? memo.draft));
  }, [memos, memoId]);
  const change = (text: string) => {
    setDraft(text);
    // On a full disk the text is still in the field, and Send reports the failure.
    void Promise.allSettled([memos.set(memoId, { draft: text })]);
  };
  return [draft ?? "", change];
}
