import { ScrollView, StyleSheet, View } from "react-native";
import { Frame } from "@/components/common/Frame";
import { Spread } from "@/components/common/Layout";
import { ShutterBar } from "@/components/vision/ShutterBar";
import { TorchSwitch } from "@/components/vision/TorchSwitch";
import { CameraBackdrop, Viewfinder } from "@/components/vision/Viewfinder";
import { stylesFor } from "@/context/look";
import { useServices } from "@/context/services";
import { usePhotoTaking } from "@/hooks/usePhotoTaking";
import { useStack, type ScreenProps } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { addPages, retakePage } from "@/services/vision/captures";
import { startOf } from "@/utils/sections";

/** The camera, to retake a page of a capture or to add pages to it. */
export function PhotographScreen({ route }: ScreenProps<"Photograph">) {
  const { captureId: id, pageId } = route.params;
  const styles = useStyles();
  const services = useServices();
  const { t } = useWords();
  const stack = useStack();
  const taking = usePhotoTaking({
    multiple: !pageId,
    async keep(photos) {
      const [photo] = photos;
      const { body } = await (pageId && photo
        ? retakePage(services, id, pageId, photo)
        : addPages(services, id, photos));
      stack.popTo("Capture", {
        id,
        place: startOf(pageId ?? body.pages[body.pages.length - photos.length]?.id ?? ""),
      });
    },
  });
  return (
    <Frame place="bare">
      <CameraBackdrop taking={taking} />
      <ScrollView contentContainerStyle={styles.fill}>
        <Viewfinder
          back
          title={t(pageId ? "capture.retake.label" : "capture.addPage.label")}
          taking={taking}
        />
        <ShutterBar taking={taking} />
        <View style={[styles.fill, styles.ground]}>
          <Spread style={styles.tools}>
            <TorchSwitch taking={taking} />
          </Spread>
        </View>
      </ScrollView>
    </Frame>
  );
}

const useStyles = stylesFor(({ colors, space, column }) =>
  StyleSheet.create({
    fill: { flexGrow: 1 },
    ground: { backgroundColor: colors.background },
    tools: { ...column, paddingVertical: space.sm },
  }),
);
