import { useRef, useState } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { stylesFor, useLook } from "@/context/look";
import type { Words } from "@/hooks/useWords";
import { focusedByKeyboard, useWebDescription, webProps } from "./web";

const THUMB = 28;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** How many steps each key or screen-reader action moves. */
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

interface SliderProps extends Words {
  /** From 0 to `max`. */
  value: number;
  max: number;
  /** How far a key or a screen reader's swipe moves it. */
  step: number;
  /** The value as a screen reader says it. */
  valueText: string;
  onChange(value: number): void;
}

/** A position in time, so it runs from left to right in every language. A drag counts when the finger lifts. */
export function Slider({ label, hint, value, max, step, valueText, onChange }: SliderProps) {
  const styles = useStyles();
  const { language } = useLook();
  const view = useRef<View>(null);
  const track = useRef({ left: 0, width: 0 });
  const [dragged, setDragged] = useState<number>();
  const [ringed, setRinged] = useState(false);
  useWebDescription(view, hint);

  const within = (wanted: number) => Math.min(Math.max(wanted, 0), max);
  const valueAt = ({ nativeEvent }: GestureResponderEvent) =>
    within((max * (nativeEvent.pageX - track.current.left - THUMB / 2)) / (track.current.width - THUMB));
  const move = (name: string) => {
    const steps = STEPS[name];
    if (steps) onChange(within(value + steps * step));
    return steps !== undefined;
  };
  const share = max > 0 ? within(dragged ?? value) / max : 0;

  return (
    <View
      ref={view}
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      accessibilityHint={hint}
      accessibilityLanguage={language}
      // In whole steps: a phone takes only integers, and TalkBack speaks at every change.
      aria-valuemin={0}
      aria-valuemax={Math.ceil(max / step)}
      aria-valuenow={Math.floor(within(value) / step)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
      onFocus={() => setRinged(focusedByKeyboard(view.current))}
      onBlur={() => setRinged(false)}
      onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setDragged(valueAt(event));
      }}
      onResponderMove={(event) => setDragged(valueAt(event))}
      onResponderTerminate={() => setDragged(undefined)}
      onResponderRelease={(event) => {
        setDragged(undefined);
        onChange(valueAt(event));
      }}
      style={[styles.slider, ringed && styles.ringed]}
      {...webProps({ onKeyDown: (event: KeyboardEvent) => move(event.key) && event.preventDefault() })}
    >
      <View style={styles.track}>
        <View style={[styles.passed, { flex: share }]} />
        <View style={styles.thumb} />
        <View style={[styles.ahead, { flex: 1 - share }]} />
      </View>
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size, ring, direction }) =>
  StyleSheet.create({
    slider: { justifyContent: "center", minHeight: size.target, borderRadius: corner.small },
    ringed: ring,
    track: {
      flexDirection: direction === "rtl" ? "row-reverse" : "row",
      alignItems: "center",
      pointerEvents: "none",
    },
    passed: { height: space.sm, borderRadius: corner.round, backgroundColor: colors.primary },
    ahead: { height: space.xs, borderRadius: corner.round, backgroundColor: colors.outline },
    thumb: { width: THUMB, height: THUMB, borderRadius: corner.round, backgroundColor: colors.primary },
  }),
);
