import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { Control } from "@/components/common/Control";
import { ItemHeading } from "@/components/items/ItemHeading";
import { stylesFor, useLook } from "@/context/look";
import { useFileUri } from "@/hooks/useItem";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import type { Capture } from "@/utils/records/capture";
import { dateText, titleOf } from "@/utils/wording";

/** The title and date, and the open page's photo, which opens larger. */
export function CaptureHeading({ capture, image }: { capture: Capture; image?: string | null }) {
  const { t } = useWords();
  const { language } = useLook();
  return (
    <ItemHeading
      title={titleOf(t, capture)}
      variant="subtitle"
      facts={[dateText(t, language, capture.createdAt)]}
    >
      {image && <Thumbnail capture={capture} file={image} />}
    </ItemHeading>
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

const useStyles = stylesFor(({ colors, corner }) =>
  StyleSheet.create({
    photo: { width: 57, height: 76, borderWidth: 1, borderColor: colors.outline, borderRadius: corner.small },
  }),
);
