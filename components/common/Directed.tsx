import { StyleSheet, View, type ViewProps } from "react-native";
import { TurnedLook, useLook, type Look } from "@/context/look";
import { directionOf } from "@/utils/languages";
import { ON_WEB, webProps } from "./web";

/** Lays its children out in a direction of their own, as math and a table in another language need. */
export function Turned({ direction, style, ...view }: ViewProps & Pick<Look, "direction">) {
  return (
    <TurnedLook direction={direction}>
      <View {...view} {...webProps({ dir: direction })} style={[!ON_WEB && { direction }, style]} />
    </TurnedLook>
  );
}

/** Fills the screen, in the app language's direction. I18nManager could change that only after a restart. */
export function Directed(view: Omit<ViewProps, "style">) {
  const { language } = useLook();
  return (
    <Turned
      {...view}
      {...webProps({ lang: language })}
      direction={directionOf(language)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
