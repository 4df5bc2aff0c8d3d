import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { RoundButton } from "@/components/common/RoundButton";
import { stylesFor, useLook } from "@/context/look";
import { useWords } from "@/hooks/useWords";
import { MOVES, type Move } from "@/utils/explore/moves";

/** Past this text size, a word no longer fits under each of four buttons. */
const CAPTIONS_UP_TO = 1.2;

export function MovePad({ kind, onMove }: { kind: "formula" | "table"; onMove(move: Move): void }) {
  const styles = useStyles();
  const { low, fontScale } = useLook();
  const { t, words } = useWords();
  return (
    <View style={styles.pad}>
      {MOVES.map((move) => (
        <View key={move} style={styles.move}>
          <RoundButton
            {...words(`explore.${kind}.${move}`)}
            icon={`arrow-${move}`}
            onPress={() => onMove(move)}
          />
          {!low && fontScale <= CAPTIONS_UP_TO && (
            <AppText aria-hidden centered variant="caption" color="textMuted" style={styles.caption}>
              {t(`explore.${kind}.${move}.label`)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    pad: { flexDirection: "row", gap: space.xs },
    move: { flex: 1, alignItems: "center", gap: space.xs },
    caption: { maxWidth: "100%" },
  }),
);
