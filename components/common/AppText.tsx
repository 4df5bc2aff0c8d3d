import { Text, type TextProps, type TextStyle } from "react-native";
import { useLook, type Look } from "@/context/look";
import type { ColorName } from "@/theme/palettes";
import { fittingScale, scaledType, TYPE, TYPEFACE, typefaceCovers, type TypeName } from "@/theme/type";
import { directionOf } from "@/utils/languages";
import { ON_WEB, webProps } from "./web";

export interface Lettering {
  variant?: TypeName;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** For text that is not in the app's language: it takes that language's font, direction and voice. */
  language?: string;
  /** Study material, which also follows the reading text size. */
  reading?: boolean;
  /** For text pinned to the screen, which would otherwise leave no room for the page. */
  maxScale?: number;
  /** For a heading or a label. At the largest sizes, it grows only as far as keeps its longest word whole. */
  fitted?: boolean;
}

/** What the page's edges, a card and an icon take from a line of the largest text. */
const BESIDE_TEXT = 80;

export function letteringStyle(look: Look, lettering: Lettering): TextStyle {
  const { variant = "body", color = "text", language = look.language, maxScale = Infinity } = lettering;
  const bold = look.boldText || (lettering.bold ?? TYPE[variant].bold);
  const scale = Math.min(look.fontScale, maxScale) * (lettering.reading ? look.readingScale : 1);
  // On a phone "left" is the side where the layout starts. In a browser it is always the left.
  const startsLeft = directionOf(language) === (ON_WEB ? "ltr" : look.direction);
  return {
    ...scaledType(variant, scale),
    ...(typefaceCovers(language)
      ? { fontFamily: TYPEFACE[bold ? "bold" : "regular"] }
      : bold && { fontWeight: "700" }),
    ...(lettering.language && { writingDirection: directionOf(language) }),
    color: look.colors[color],
    textAlign: lettering.centered ? "center" : startsLeft ? "left" : "right",
    flexShrink: 1,
    minWidth: 0,
    maxWidth: "100%",
  };
}

/** All of the app's text. It applies the system's text size itself, so that the reading size can go on top. */
export function AppText(props: Lettering & TextProps) {
  const {
    variant,
    color,
    bold,
    centered,
    language,
    reading,
    maxScale = Infinity,
    fitted,
    style,
    ...rest
  } = props;
  const look = useLook();
  const fitting =
    fitted && look.narrow && typeof rest.children === "string"
      ? fittingScale(variant ?? "body", rest.children, look.width - BESIDE_TEXT)
      : Infinity;
  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage={language ?? look.language}
      android_hyphenationFrequency={look.narrow ? "normal" : "none"}
      style={[letteringStyle(look, { ...props, maxScale: Math.min(maxScale, fitting) }), style]}
      {...webProps({ lang: language })}
      {...rest}
    />
  );
}
