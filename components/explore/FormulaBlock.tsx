import { StyleSheet } from "react-native";
import { Spread } from "@/components/common/Layout";
import { Sideways } from "@/components/common/Sideways";
import { Highlight, HIGHLIGHT_INSET } from "@/components/reader/Highlight";
import type { BlockProps } from "@/components/reader/Paragraph";
import { Readable } from "@/components/reader/Readable";
import { stylesFor } from "@/context/look";
import type { Formula } from "@/contract/formulas";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { MATH_SCALE } from "@/theme/math";
import { directionOf } from "@/utils/languages";
import { ExploreFormulas } from "./ExploreFormulas";
import { drawingOf, FormulaPicture, useEm } from "./FormulaPicture";

/** A formula on a line of its own: its picture for the eye, and its words for the ear. */
export function FormulaBlock({
  section,
  index,
  language,
  actions = [],
  formula,
}: BlockProps & { formula: Formula }) {
  const styles = useStyles();
  const { t } = useWords();
  const sheet = useSheet();
  const em = useEm() * MATH_SCALE;
  const drawing = drawingOf(formula);
  const width = drawing ? drawing.width * em + HIGHLIGHT_INSET : 0;
  const place = { section, block: index, sentence: 0 };
  const explore = Boolean(formula.parts?.length) && {
    label: t("explore.formula.open.label"),
    run: sheet.open,
  };
  return (
    <Spread style={styles.block}>
      <Sideways
        width={width}
        direction={drawing ? "ltr" : directionOf(language)}
        style={[styles.room, { flexBasis: width || "100%" }]}
      >
        <Readable
          place={place}
          label={formula.words}
          language={formula.language ?? language}
          actions={explore ? [explore, ...actions] : actions}
          style={styles.formula}
        >
          <Highlight place={place}>
            <FormulaPicture formula={formula} language={language} />
          </Highlight>
        </Readable>
      </Sideways>
      {explore && <ExploreFormulas sheet={sheet} formulas={[formula]} language={language} />}
    </Spread>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({
    block: { rowGap: 0, marginBottom: space.sm },
    room: { flexGrow: 1, flexShrink: 1 },
    // The margin leaves room for the focus ring, which the scroller would clip.
    formula: { justifyContent: "center", marginVertical: space.xs },
  }),
);
