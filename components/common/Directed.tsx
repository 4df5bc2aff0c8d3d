import { StyleSheet, View, type ViewProps } from "react-native";
import { useLook } from "@/context/look";
import { ON_WEB, webProps } from "./web";

/** Lays its children out in the app language's direction. I18nManager could do that only after a restart. */
export function Directed({ style, ...view }: ViewProps) {
  const { direction, language } = useLook();
  return (
    <View
      {...view}
      {...webProps({ dir: direction, lang: language })}
      style={[styles.fill, !ON_WEB && { direction }, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
