import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DialogContext } from "@/context/dialog";
import { stylesFor, useLook } from "@/context/look";
import { useWords } from "@/hooks/useWords";
import { AppText, letteringStyle } from "./AppText";
import { Control, type PressProps } from "./Control";
import { Icon, type IconName } from "./Icon";
import { StatusLine, type Status } from "./States";

interface RowProps extends PressProps {
  icon?: IconName;
  /** Shown under the label, and spoken after it. */
  details?: readonly (string | false | null | undefined)[];
  status?: Status;
  /** The label's language, if it is not the app's. */
  language?: string;
  /** Makes it one of a set of choices, or a checkbox. */
  choice?: { role: "radio" | "checkbox"; chosen: boolean };
}

const MARKS = {
  radio: ["ellipse-outline", "checkmark-circle"],
  checkbox: ["square-outline", "checkbox"],
} as const;

export function Row({ icon, details = [], status, choice, style, ...control }: RowProps) {
  const styles = useStyles();
  const { narrow } = useLook();
  // A row in a sheet does something at once, where one on a screen leads on.
  const leadsOn = use(DialogContext) === null;
  const shown = details.filter(Boolean);
  const spoken = [control.label, ...shown, ...(status ? [status.text] : [])].join(", ");
  return (
    <Control {...control} {...choice} label={spoken} style={[styles.row, style]}>
      <RowText icon={icon} label={control.label} caption={shown.join(" · ")} language={control.language}>
        {status && <StatusLine {...status} />}
      </RowText>
      {choice && <Icon name={MARKS[choice.role][choice.chosen ? 1 : 0]} />}
      {!choice && leadsOn && !narrow && <Icon name="chevron-forward" color="textMuted" size={20} />}
    </Control>
  );
}

interface SwitchRowProps extends Omit<PressProps, "onPress"> {
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ icon, value, onChange, style, ...control }: SwitchRowProps) {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Control
      {...control}
      role="switch"
      chosen={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <RowText icon={icon} label={control.label} caption={t(value ? "common.on" : "common.off")} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Control>
  );
}

interface RowTextProps extends Pick<RowProps, "icon" | "label" | "language"> {
  caption: string;
  children?: ReactNode;
}

function RowText({ icon, label, caption, language, children }: RowTextProps) {
  const styles = useStyles();
  const look = useLook();
  // A label in another direction still lines up with the rows round it.
  const { textAlign } = letteringStyle(look, {});
  return (
    <>
      {icon && !look.narrow && <Icon name={icon} />}
      <View style={styles.text}>
        <AppText bold fitted language={language} style={{ textAlign }}>
          {label}
        </AppText>
        {caption !== "" && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
}

const useStyles = stylesFor(({ colors, space, corner, size, narrow }) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: narrow ? space.sm : space.md,
      minHeight: size.row,
      paddingHorizontal: narrow ? space.sm : space.md,
      paddingVertical: space.sm,
      borderRadius: corner.card,
    },
    text: { flex: 1, alignItems: "flex-start" },
    track: { width: 52, padding: 2, borderWidth: 2, borderColor: colors.outline, borderRadius: corner.round },
    trackOn: { alignItems: "flex-end", borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: { width: 24, height: 24, borderRadius: corner.round, backgroundColor: colors.outline },
    thumbOn: { backgroundColor: colors.onPrimary },
  }),
);
