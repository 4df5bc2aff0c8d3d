import { use, useEffect, useRef, useState, type ReactNode } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { CardHeadingContext, FocusContext, type ViewRef } from "@/context/focus";
import { stylesFor, useLook } from "@/context/look";
import { useServices } from "@/context/services";
import type { Words } from "@/hooks/useWords";
import { focusedByKeyboard, PRESS_ON_SPACE, useWebDescription, webProps } from "./web";

/** Something that a screen reader offers beside activating. */
export interface ControlAction {
  label: string;
  run(): void;
}

export interface PressProps extends Words {
  onPress(): void;
  /** Why it cannot be used now. It stays focusable, and says this when pressed. */
  unavailable?: string;
  actions?: readonly ControlAction[];
  ref?: ViewRef;
  style?: StyleProp<ViewStyle>;
}

interface ControlProps extends PressProps {
  /** `text` and `heading` are reading matter, which starts the reader when pressed. */
  role?: "button" | "radio" | "checkbox" | "switch" | "tab" | "heading" | "text";
  /** For a radio, checkbox, switch or tab. */
  chosen?: boolean;
  level?: number;
  language?: string;
  children: ReactNode;
}

/** VoiceOver has no tab role: it calls a button inside a tab bar a tab. */
function roleProps(role: NonNullable<ControlProps["role"]>): Pick<ViewProps, "role" | "accessibilityRole"> {
  if (role === "text") return { accessibilityRole: role };
  return { role: role === "tab" && Platform.OS === "ios" ? "button" : role };
}

/** The one pressable in the app. It requires a label and a hint, and no style can make it smaller than 48 pt. */
export function Control(props: ControlProps) {
  const {
    label,
    hint,
    onPress,
    unavailable,
    actions,
    ref,
    role = "button",
    chosen,
    level,
    style,
    children,
  } = props;
  const styles = useStyles();
  const { language } = useLook();
  const { notices } = useServices();
  const scope = use(FocusContext);
  const heading = use(CardHeadingContext);
  const own = useRef<View>(null);
  const view = ref ?? own;
  const [ringed, setRinged] = useState(false);
  const isText = role === "text" || role === "heading";
  useWebDescription(view, isText ? "" : (unavailable ?? hint), unavailable !== undefined);
  useEffect(() => () => scope?.release(view), [scope, view]);

  const press = () => {
    scope?.remember(view, heading);
    if (unavailable) notices.warn(unavailable);
    else onPress();
  };

  return (
    <Pressable
      ref={view}
      {...roleProps(role)}
      {...(role === "tab" ? { "aria-selected": chosen } : { "aria-checked": chosen })}
      aria-label={label}
      aria-disabled={unavailable !== undefined}
      accessibilityHint={unavailable ?? hint}
      accessibilityLanguage={props.language ?? language}
      accessibilityActions={actions?.map((action) => ({ name: action.label, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        scope?.remember(view, heading);
        actions?.find((action) => action.label === nativeEvent.actionName)?.run();
      }}
      onPress={press}
      onFocus={() => setRinged(focusedByKeyboard(view.current))}
      onBlur={() => setRinged(false)}
      style={({ pressed }) => [
        style,
        { minHeight: Math.max(Number(StyleSheet.flatten(style)?.minHeight ?? 0), styles.target.minWidth) },
        styles.target,
        pressed && styles.pressed,
        ringed && styles.ringed,
      ]}
      {...(role !== "button" && PRESS_ON_SPACE)}
      {...(isText && webProps({ "aria-label": undefined, "aria-level": level }))}
    >
      {children}
    </Pressable>
  );
}

const useStyles = stylesFor(({ ring, size }) =>
  StyleSheet.create({
    target: { minWidth: size.target },
    pressed: { opacity: 0.7 },
    ringed: ring,
  }),
);
