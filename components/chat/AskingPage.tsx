import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "@/components/common/Page";
import { Dock } from "@/components/reader/Dock";
import { stylesFor, useLook } from "@/context/look";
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
  const styles = useStyles();
  const { low } = useLook();
  const field = composer && <Composer {...composer} />;
  return (
    <Page
      action={action}
      footer={
        <>
          {field && !low && <View style={styles.pinned}>{field}</View>}
          <Dock home={home} />
        </>
      }
    >
      {children}
      {low && field}
    </Page>
  );
}

const useStyles = stylesFor(({ space, column }) =>
  StyleSheet.create({
    pinned: { ...column, paddingVertical: space.sm },
  }),
);
