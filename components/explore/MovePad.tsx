import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Turned } from "@/components/common/Directed";
import { RoundButton } from "@/components/common/RoundButton";
import { stylesFor, useLook, type Look } from "@/context/look";
import { useTextWidth } from "@/hooks/useTextWidth";
import { useWords } from "@/hooks/useWords";
import { MOVES, type Move } from "@/utils/explore/moves";

interface MovePadProps {
  kind: "formula" | "table";
  /** That of what is explored, so that each arrow points where it leads. */
  direction: Look["direction"];
  onMove(move: Move): void;
}

export function MovePad({ kind, direction, onMove }: MovePadProps) {
  const styles = useStyles();
  const { low, width, gutter } = useLook();
  const { t, words } = useWords();
  const widthOf = useTextWidth("caption");
  const captioned =
    !low &&
    MOVES.flatMap((move) => t(`explore.${kind}.${move}.label`).split(" ")).every(
      (word) => widthOf(word) < (width - 2 * gutter) / MOVES.length,
    );
  return (
    <Turned direction={direction} style={styles.pad}>
      {MOVES.map((move) => (
        <View key={move} style={styles.move}>
          <RoundButton
            {...words(`explore.${kind}.${move}`)}
            icon={`arrow-${move}`}
            onPress={() => onMove(move)}
          />
          {captioned && (
            <AppText aria-hidden centered variant="caption" color="textMuted">
              {t(`explore.${kind}.${move}.label`)}
            </AppText>
          )}
        </View>
      ))}
    </Turned>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    pad: { flexDirection: "row", gap: space.xs },
    move: { flex: 1, alignItems: "center", gap: space.xs },
  }),
);
