import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Control } from "@/components/common/Control";
import { Title } from "@/components/common/Frame";
import { stylesFor, useLook } from "@/context/look";
import { useFileUri } from "@/hooks/useItem";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { Capture } from "@/utils/records/capture";
import { dateText, titleOf } from "@/utils/wording";

/** The title and date, and the open page's photo, which opens larger. */
export function CaptureHeading({ capture, image }: { capture: Capture; image?: string | null }) {
  const styles = useStyles();
  const { t } = useWords();
  const { language } = useLook();
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <Title variant="subtitle">{titleOf(t, capture)}</Title>
        <AppText variant="caption" color="textMuted">
          {dateText(t, language, capture.createdAt)}
        </AppText>
      </View>
      {image && <Thumbnail capture={capture} file={image} />}
    </View>
  );
}

function Thumbnail({ capture, file }: { capture: Capture; file: string }) {
  const styles = useStyles();
  const { words } = useWords();
  const stack = useStack();
  const uri = useFileUri(capture, file);
  return (
    <Control
      {...words("capture.photo")}
      onPress={() => stack.navigate("Photo", { captureId: capture.id, file })}
    >
      <Image source={uri} accessibilityLabel="" cachePolicy="none" style={styles.photo} />
    </Control>
  );
}

const useStyles = stylesFor(({ colors, space, corner, narrow }) =>
  StyleSheet.create({
    heading: narrow
      ? { alignItems: "flex-start", gap: space.sm }
      : { flexDirection: "row", alignItems: "center", gap: space.md },
    text: narrow ? { alignSelf: "stretch" } : { flex: 1 },
    photo: { width: 57, height: 76, borderWidth: 1, borderColor: colors.outline, borderRadius: corner.small },
  }),
);
