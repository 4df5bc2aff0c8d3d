import { View } from "react-native";
import { parse, SvgAst, type JsxAST } from "react-native-svg";
import { AppText } from "@/components/common/AppText";
import { webProps } from "@/components/common/web";
import { useLook } from "@/context/look";
import type { Formula } from "@/contract/formulas";
import { MATH_SCALE } from "@/theme/math";
import { scaledType } from "@/theme/type";

type Picture = NonNullable<Formula["picture"]>;

const parsed = new WeakMap<Picture, JsxAST | null>();

function shapesOf(svg: string): JsxAST | null {
  try {
    return parse(svg);
  } catch {
    return null;
  }
}

/** A formula's picture, if it has one that parses. */
export function drawingOf({ picture }: Formula) {
  if (!picture) return undefined;
  if (!parsed.has(picture)) parsed.set(picture, shapesOf(picture.svg));
  const shapes = parsed.get(picture);
  return shapes?.children.length ? { ...picture, shapes } : undefined;
}

/** The size of reading text in points, with the system's text size and the student's own. */
export function useEm(): number {
  const { fontScale, readingScale } = useLook();
  return scaledType("reading", fontScale * readingScale).fontSize;
}

/** A formula for the eye: its picture in the text's colour and size, or else its words. */
export function FormulaPicture({ formula, language }: { formula: Formula; language: string }) {
  const { colors, space } = useLook();
  const em = useEm() * MATH_SCALE;
  const drawing = drawingOf(formula);
  if (!drawing) {
    return (
      <AppText reading variant="reading" language={formula.language ?? language}>
        {formula.words}
      </AppText>
    );
  }
  return (
    <View
      testID="formula-picture"
      style={{ paddingVertical: space.xs }}
      {...webProps({ role: "img", "aria-label": formula.words })}
    >
      <SvgAst
        ast={drawing.shapes}
        override={{ width: drawing.width * em, height: drawing.height * em, color: colors.text }}
      />
    </View>
  );
}
