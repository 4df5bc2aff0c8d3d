import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Field } from "@/components/common/Field";
import { StatusLine } from "@/components/common/States";
import { webProps } from "@/components/common/web";
import { stylesFor, useLook } from "@/context/look";
import { useReader } from "@/context/reading";
import { useCondition, useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useDraft } from "@/hooks/useDraft";
import { useOfflineReason } from "@/hooks/useJobs";
import { useTextWidth } from "@/hooks/useTextWidth";
import { useWords, type Words } from "@/hooks/useWords";

export interface ComposerProps {
  field: Words;
  /** Where the draft is kept. */
  memoId: string;
  maxLength: number;
  /** Why nothing can be sent now, other than being offline. */
  unavailable?: string;
  send(text: string): Promise<unknown>;
}

/** A question and its Send button. The text leaves the field only once it is saved. */
export function Composer({ field, memoId, maxLength, unavailable, send }: ComposerProps) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { notices } = useServices();
  const reader = useReader();
  const { draft, change, takeOut } = useDraft(memoId);
  const { run } = useAction();
  const offline = useOfflineReason();
  // A screen reader would say the label twice if it were also the placeholder.
  const screenReader = useCondition("screenReader");
  const compact = useRoomFor(field.label, t("chat.send.label")) && !screenReader;
  const text = draft.trim();
  const tooLong =
    text.length > maxLength ? t("chat.tooLong", { length: text.length, limit: maxLength }) : undefined;

  const submit = () => {
    const obstacle = offline ?? unavailable ?? tooLong ?? (text ? undefined : t("chat.typeFirst"));
    if (obstacle) return notices.warn(obstacle);
    reader.pause();
    run(() => send(text).then(takeOut));
  };

  return (
    <View style={styles.composer}>
      {offline && <StatusLine tone="warning" icon="cloud-offline-outline" text={offline} />}
      <View style={[styles.line, !compact && styles.underLabel]}>
        <Field
          {...field}
          compact={compact}
          multiline
          value={draft}
          error={tooLong}
          enterKeyHint="send"
          submitBehavior="blurAndSubmit"
          // A reading that ran on would turn the page that the question is about.
          onFocus={() => reader.pause()}
          onChangeText={change}
          onSubmitEditing={submit}
          style={styles.field}
          {...webProps({ rows: draft.length > 20 ? 3 : 1, blurOnSubmit: true })}
        />
        <Button
          {...words("chat.send")}
          variant="filled"
          icon="send"
          unavailable={offline ?? unavailable}
          onPress={submit}
        />
      </View>
    </View>
  );
}

/** Whether the field's label fits inside it on one line, beside the button. */
function useRoomFor(label: string, button: string): boolean {
  const { width, gutter, size, space, narrow } = useLook();
  const widthOf = useTextWidth("body");
  const edges = 2 * gutter + 2 * space.md + space.sm + size.row;
  return !narrow && widthOf(label) + widthOf(button, { bold: true }) + edges <= Math.min(width, size.page);
}

const useStyles = stylesFor(({ space, narrow }) =>
  StyleSheet.create({
    composer: { gap: space.xs },
    line: narrow ? { gap: space.sm } : { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
    underLabel: narrow ? {} : { alignItems: "flex-end" },
    field: narrow ? {} : { flex: 1 },
  }),
);
