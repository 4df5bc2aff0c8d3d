import type { TFunction } from "i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Control } from "@/components/common/Control";
import { Icon } from "@/components/common/Icon";
import type { ViewRef } from "@/context/focus";
import { stylesFor } from "@/context/look";
import { useOpenItem, useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { Hit } from "@/services/search/search";
import { markTerms } from "@/utils/searchTerms";
import { durationText, titleOf } from "@/utils/wording";

const KIND_ICONS = {
  capture: "document-text-outline",
  recording: "mic-outline",
  conversation: "chatbubble-outline",
} as const;

/** A sentence that was found, and where it is. It opens the item there. */
export function HitRow({ hit, terms, ref }: { hit: Hit; terms: readonly string[]; ref?: ViewRef }) {
  const styles = useStyles();
  const { t } = useWords();
  const stack = useStack();
  const openItem = useOpenItem();
  const { kind, id } = hit.entry;
  const { role, text, place, language } = hit.line;
  const runs = markTerms(text, terms);
  const where = whereabouts(t, hit);
  const open = () =>
    role === "card" && kind !== "conversation"
      ? stack.navigate("Deck", { source: { kind, id } })
      : openItem({ kind, id }, { place });
  return (
    <Control
      ref={ref}
      label={[
        runs
          .map((run) => run.text)
          .join("")
          .replace(/\.$/, ""),
        ...where,
      ].join(", ")}
      hint={t(place ? "finding.openHint" : "items.openHint")}
      language={language}
      onPress={open}
      style={styles.row}
    >
      <AppText reading language={language}>
        {runs.map((run, index) =>
          run.marked ? (
            <AppText key={index} reading language={language} style={styles.marked}>
              {run.text}
            </AppText>
          ) : (
            run.text
          ),
        )}
      </AppText>
      <View style={styles.where}>
        <Icon name={KIND_ICONS[kind]} size={18} />
        <AppText variant="caption" color="textMuted">
          {where.join(" · ")}
        </AppText>
      </View>
    </Control>
  );
}

function whereabouts(t: TFunction, hit: Hit): string[] {
  const { role, page, time } = hit.line;
  if (role === "title") return [t(`finding.titleOf.${hit.entry.kind}`)];
  if (role === "page") return [titleOf(t, hit), t("capture.page", { number: page ?? 1 })];
  if (role === "transcript") return [titleOf(t, hit), t("finding.at", { time: durationText(t, time ?? 0) })];
  return [titleOf(t, hit), t(`finding.roles.${role}`)];
}

const useStyles = stylesFor(({ colors, space, corner, size, narrow }) =>
  StyleSheet.create({
    row: {
      gap: space.xs,
      minHeight: size.row,
      paddingHorizontal: narrow ? space.sm : space.md,
      paddingVertical: space.md - space.xs,
      borderRadius: corner.card,
    },
    marked: { backgroundColor: colors.highlight, textDecorationLine: "underline" },
    where: { flexDirection: "row", alignItems: "center", gap: space.sm },
  }),
);
