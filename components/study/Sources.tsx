import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Heading } from "@/components/common/Heading";
import { stylesFor } from "@/context/look";
import { useOpenItem } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { Quoted } from "@/services/study/quotes";
import { sourceName } from "@/utils/study/sourceName";
import { durationText } from "@/utils/wording";

/** The material's own words, each with the button that goes to them. */
export function Sources({ quotes }: { quotes: readonly Quoted[] }) {
  const { t } = useWords();
  if (quotes.length === 0) return null;
  return (
    <>
      <Heading level={3}>{t("study.sources")}</Heading>
      {quotes.map((quote, index) => (
        <Source key={index} quote={quote} />
      ))}
    </>
  );
}

function Source({ quote }: { quote: Quoted }) {
  const styles = useStyles();
  const { t } = useWords();
  const open = useOpenItem();
  const { source, place, text, language } = quote;
  return (
    <View style={styles.source}>
      <View style={styles.quote}>
        <AppText reading language={language}>
          {text}
        </AppText>
      </View>
      <Button
        // A screen reader takes "12:40" for a time of day.
        label={sourceName(t, quote, durationText)}
        text={sourceName(t, quote)}
        hint={t(`study.openHint.${source.kind}`)}
        size="small"
        icon={source.kind === "recording" ? "play-outline" : "document-text-outline"}
        onPress={() => open(source, { place, play: true })}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = stylesFor(({ colors, space, narrow }) =>
  StyleSheet.create({
    source: { gap: space.sm, marginBottom: space.xs },
    quote: {
      paddingStart: narrow ? space.sm : space.md,
      borderStartWidth: 2,
      borderColor: colors.outline,
    },
    button: narrow ? {} : { alignSelf: "flex-start", maxWidth: "100%" },
  }),
);
