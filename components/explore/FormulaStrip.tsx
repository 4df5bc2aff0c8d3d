import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { Spread } from "@/components/common/Layout";
import { Sideways } from "@/components/common/Sideways";
import { stylesFor } from "@/context/look";
import { MATH_SCALE } from "@/theme/math";
import { ExploreFormulas } from "./ExploreFormulas";
import { drawingOf, FormulaPicture, useEm } from "./FormulaPicture";

/** Under a text that has its formulas in words: their pictures, which a screen reader passes over, and one chip. */
export function FormulaStrip(props: ComponentProps<typeof ExploreFormulas>) {
  const styles = useStyles();
  const em = useEm() * MATH_SCALE;
  const drawn = props.formulas.filter(drawingOf);
  const widest = em * drawn.reduce((most, { picture }) => Math.max(most, picture?.width ?? 0), 0);
  return (
    <Spread style={styles.strip}>
      {drawn.length > 0 && (
        <Sideways passive direction="ltr" width={widest} style={[styles.room, { flexBasis: widest }]}>
          <View aria-hidden style={styles.pictures}>
            {drawn.map((formula) => (
              <FormulaPicture key={formula.latex} formula={formula} language={props.language} />
            ))}
          </View>
        </Sideways>
      )}
      <ExploreFormulas {...props} />
    </Spread>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    strip: { paddingBottom: space.sm },
    room: { flexGrow: 1, flexShrink: 1 },
    pictures: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: space.lg,
      rowGap: space.sm,
    },
  }),
);
