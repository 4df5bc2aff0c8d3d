import type { ReactNode } from "react";
import { FootBar } from "@/components/common/FootBar";
import { Page } from "@/components/common/Page";
import { Dock } from "@/components/reader/Dock";
import { useLook } from "@/context/look";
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
      {low && field}
    </Page>
  );
}
