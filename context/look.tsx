import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { CORNER, SIZE, SPACE } from "@/theme/metrics";
import { PALETTES, type Palette } from "@/theme/palettes";
import { directionOf } from "@/utils/languages";
import { requiredContext } from "./required";
import { useCondition, useSetting } from "./services";

/** Every token that a component may draw with. */
export interface Look {
  colors: Palette;
  space: typeof SPACE;
  corner: typeof CORNER;
  size: typeof SIZE;
  /** The page's side padding, which gives way to large text. */
  gutter: number;
  /** The page's centred column, and the keyboard's focus ring. */
  column: ViewStyle;
  ring: Pick<ViewStyle, `outline${"Color" | "Style" | "Width" | "Offset"}`>;
  dark: boolean;
  language: string;
  direction: "ltr" | "rtl";
  fontScale: number;
  /** For reading text, on top of `fontScale`. */
  readingScale: number;
  boldText: boolean;
  reduceMotion: boolean;
  /** The screen's. */
  width: number;
  /** Few letters fit on a line, so things that sit side by side should stack. */
  narrow: boolean;
  /** Few lines fit on the screen, so little should be pinned to it. */
  low: boolean;
}

const [LookContext, useLook] = requiredContext<Look>("LookProvider");
export { useLook };

export function LookProvider({ children }: { children: ReactNode }) {
  const appearance = useSetting("appearance");
  const systemDark = useCondition("dark");
  const chosenContrast = useSetting("highContrast");
  const systemContrast = useCondition("highContrast");
  const fontScale = useCondition("fontScale");
  const boldText = useCondition("boldText");
  const reduceMotion = useCondition("reduceMotion");
  const readingScale = useSetting("readingScale");
  const { language } = useTranslation().i18n;
  const { width, height } = useWindowDimensions();
  const dark = appearance === "system" ? systemDark : appearance === "dark";
  const contrast = chosenContrast || systemContrast;
  const narrow = width / fontScale < 260;
  const low = height / fontScale < 500;

  const look = useMemo<Look>(() => {
    const colors = contrast
      ? PALETTES[dark ? "contrastDark" : "contrastLight"]
      : PALETTES[dark ? "dark" : "light"];
    const gutter = narrow ? SPACE.sm : SPACE.lg;
    return {
      ...{ colors, gutter, dark, language, fontScale, readingScale, boldText, reduceMotion, narrow, low },
      width,
      space: SPACE,
      corner: CORNER,
      size: SIZE,
      direction: directionOf(language),
      column: { alignSelf: "center", width: "100%", maxWidth: SIZE.page, paddingHorizontal: gutter },
      ring: { outlineColor: colors.focusRing, outlineStyle: "solid", outlineWidth: 3, outlineOffset: 2 },
    };
  }, [contrast, dark, language, fontScale, readingScale, boldText, reduceMotion, width, narrow, low]);
  return <LookContext value={look}>{children}</LookContext>;
}

/** One twin for each look, so that styles are not built again for every table. */
const twins = new WeakMap<Look, Look>();

function turned(look: Look, direction: Look["direction"]): Look {
  if (direction === look.direction) return look;
  const twin = twins.get(look) ?? { ...look, direction };
  twins.set(look, twin);
  return twin;
}

export function TurnedLook({ direction, children }: Pick<Look, "direction"> & { children: ReactNode }) {
  return <LookContext value={turned(useLook(), direction)}>{children}</LookContext>;
}

/** Makes the hook for a file's styles. They are built once for each look. */
export function stylesFor<Styles>(build: (look: Look) => Styles): () => Styles {
  const built = new WeakMap<Look, Styles>();
  const stylesOf = (look: Look) => {
    const styles = built.get(look) ?? build(look);
    built.set(look, styles);
    return styles;
  };
  return function useStyles() {
    return stylesOf(useLook());
  };
}
