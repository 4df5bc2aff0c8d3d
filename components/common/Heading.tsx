import { StyleSheet, View } from "react-native";
import type { ViewRef } from "@/context/focus";
import { useLook } from "@/context/look";
import { AppText, type Lettering } from "./AppText";
import { webProps } from "./web";

interface HeadingProps extends Lettering {
  level?: 1 | 2 | 3;
  ref?: ViewRef;
  children: string;
}

export function Heading({ level = 2, ref, children, ...lettering }: HeadingProps) {
  const { language, size } = useLook();
  const { variant = level === 1 ? "title" : "body" } = lettering;
  return (
    <View
      ref={ref}
      accessible
      role="heading"
      accessibilityLanguage={lettering.language ?? language}
      // A title stands at the same height whether or not a button is beside it.
      style={[styles.heading, variant === "title" && { minHeight: size.target }]}
      {...webProps({ "aria-level": level })}
    >
      <AppText bold fitted={!lettering.reading} {...lettering} variant={variant}>
        {children}
      </AppText>
    </View>
  );
}

// A title is given focus for the screen reader's sake, and is not a control, so it shows no ring.
const styles = StyleSheet.create({
  heading: {
    justifyContent: "center",
    flexShrink: 1,
    maxWidth: "100%",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
