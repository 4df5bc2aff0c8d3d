import { useCallback, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { stylesFor, useLook } from "@/context/look";
import { RevealProvider, type Reveal } from "@/context/reading";
import { Frame, Title, type FrameProps } from "./Frame";
import { ON_WEB } from "./web";

/** After scrolling by hand, the student is left where they are for this long. */
const LEFT_ALONE_MS = 8000;

/** A scrolling screen. Without `title`, its children hold a Title of their own. */
export function Page({
  title,
  children,
  ...frame
}: Omit<FrameProps, "children"> & { title?: string; children?: ReactNode }) {
  const styles = useStyles();
  const { reduceMotion, space } = useLook();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0, scrolledAt: 0 });
  const scrolledByHand = useCallback(() => {
    viewport.current.scrolledAt = Date.now();
  }, []);

  const reveal = useCallback<Reveal>(
    (view, options) => {
      if (!options?.firmly && Date.now() - viewport.current.scrolledAt < LEFT_ALONE_MS) return;
      requestAnimationFrame(() => {
        if (!content.current) return;
        view?.measureLayout(content.current, (_x, y, _width, height) => {
          const { top, height: room } = viewport.current;
          if (y >= top && y + height <= top + room) return;
          const above = Math.max(space.sm, Math.min(room / 4, room - height - space.sm));
          scroller.current?.scrollTo({ y: Math.max(0, y - above), animated: !reduceMotion });
        });
      });
    },
    [reduceMotion, space],
  );

  return (
    <RevealProvider value={reveal}>
      <Frame {...frame}>
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
          onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
          onScrollBeginDrag={scrolledByHand}
          {...(ON_WEB && { onWheel: scrolledByHand, onTouchMove: scrolledByHand })}
        >
          <View ref={content} collapsable={false} style={styles.content}>
            {title !== undefined && <Title>{title}</Title>}
            {children}
          </View>
        </ScrollView>
      </Frame>
    </RevealProvider>
  );
}

const useStyles = stylesFor(({ space, column }) =>
  StyleSheet.create({
    content: {
      ...column,
      gap: space.md,
      paddingTop: space.md,
      paddingBottom: space.lg,
    },
  }),
);
