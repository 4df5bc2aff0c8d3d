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
  const { language } = useLook();
  return (
    <View
      ref={ref}
      accessible
      role="heading"
      accessibilityLanguage={lettering.language ?? language}
      style={styles.heading}
      {...webProps({ "aria-level": level })}
    >
      <AppText bold variant={level === 1 ? "title" : "body"} {...lettering}>
        {children}
      </AppText>
    </View>
  );
}

// A title is given focus for the screen reader's sake, and is not a control, so it shows no ring.
const styles = StyleSheet.create({
  heading: { flexShrink: 1, maxWidth: "100%", outlineWidth: 0, outlineStyle: "solid" },
});
