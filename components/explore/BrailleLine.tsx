import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Sideways } from "@/components/common/Sideways";
import { useLook } from "@/context/look";
import { useWords } from "@/hooks/useWords";
import { PINNED_SCALE } from "@/theme/type";

/** Its text is the cells alone, so that a braille display that lands on it shows nothing else. */
export function BrailleLine({ cells }: { cells: string }) {
  const { t } = useWords();
  const { low } = useLook();
  const name = t("explore.formula.braille");
  return (
    <View>
      {!low && (
        <AppText aria-hidden variant="caption" color="textMuted" maxScale={PINNED_SCALE}>
          {name}
        </AppText>
      )}
      <Sideways passive direction="ltr">
        <AppText
          accessible
          accessibilityHint={name}
          variant="subtitle"
          bold={false}
          maxScale={PINNED_SCALE}
          style={styles.cells}
        >
          {cells}
        </AppText>
      </Sideways>
    </View>
  );
}

const styles = StyleSheet.create({ cells: { textAlign: "left" } });
