import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Title } from "@/components/common/Frame";
import { stylesFor, useLook } from "@/context/look";
import type { TypeName } from "@/theme/type";

interface ItemHeadingProps {
  title: string;
  variant?: TypeName;
  facts: readonly (string | false | null)[];
  /** A small control. It stands beside the title, unless the title needs the whole line. */
  children: ReactNode;
}

export function ItemHeading({ title, variant, facts, children }: ItemHeadingProps) {
  const styles = useStyles();
  const { narrow } = useLook();
  const heading = <Title variant={variant}>{title}</Title>;
  const caption = facts.filter(Boolean).join(" · ");
  return (
    <View>
      {narrow && heading}
      <View style={styles.line}>
        <View style={styles.text}>
          {!narrow && heading}
          {caption !== "" && (
            <AppText fitted variant="caption" color="textMuted">
              {caption}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: space.sm },
    text: { flex: 1 },
  }),
);
