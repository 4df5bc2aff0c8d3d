import { useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { FootBar } from "@/components/common/FootBar";
import { Page } from "@/components/common/Page";
import { Dock } from "@/components/reader/Dock";
import { useLook } from "@/context/look";
import { useReveal } from "@/context/reading";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { Composer, type ComposerProps } from "./Composer";

interface AskingPageProps {
  action?: ReactNode;
  /** The section that the dock's Play starts. */
  home?: string;
  composer?: ComposerProps;
  children: ReactNode;
}

/** A page with a composer and the reader's dock. Where few lines fit, the composer scrolls with the page. */
export function AskingPage({ action, home, composer, children }: AskingPageProps) {
  const { low } = useLook();
  const field = composer && <Composer {...composer} />;
  return (
    <Page
      action={action}
      footer={
        <>
          {field && !low && <FootBar>{field}</FootBar>}
          <Dock home={home} />
        </>
      }
    >
      {children}
      {field && low && <AboveKeyboard>{field}</AboveKeyboard>}
    </Page>
  );
}

function AboveKeyboard({ children }: { children: ReactNode }) {
  const view = useRef<View>(null);
  const reveal = useReveal();
  const [focused, setFocused] = useState(false);
  const typing = useKeyboardShown() && focused;
  useEffect(() => {
    if (typing) reveal(view.current, { firmly: true });
  }, [typing, reveal]);
  return (
    <View ref={view} collapsable={false} onFocus={() => setFocused(true)} onBlur={() => setFocused(false)}>
      {children}
    </View>
  );
}
