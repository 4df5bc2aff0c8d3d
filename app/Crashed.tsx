import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Heading } from "@/components/common/Heading";
import { EmptyState } from "@/components/common/States";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { useWords } from "@/hooks/useWords";

/** Takes the place of a screen that threw. The services outlive it, so a recording or an upload goes on. */
export function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  const { t, words } = useWords();
  const { narrator } = useServices();
  useEffect(() => narrator.say(t("crash.text")), [narrator, t]);
  return (
    <ScrollView role="main" style={styles.ground} contentContainerStyle={styles.page}>
      <Heading centered level={1}>
        {t("crash.title")}
      </Heading>
      <EmptyState icon="alert-circle-outline" text={t("crash.text")}>
        <Button
          {...words("crash.recover")}
          variant="filled"
          icon="refresh"
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
      <AppText centered selectable variant="caption" color="textMuted" language="en">
        {String(error)}
      </AppText>
    </ScrollView>
  );
}

const useStyles = stylesFor(({ colors, space, column }) =>
  StyleSheet.create({
    ground: { backgroundColor: colors.background },
    page: { ...column, flexGrow: 1, justifyContent: "center", paddingVertical: space.xxl },
  }),
);
