import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Control } from "@/components/common/Control";
import { Icon } from "@/components/common/Icon";
import { stylesFor } from "@/context/look";
import type { PhotoTaking } from "@/hooks/usePhotoTaking";
import { useWords } from "@/hooks/useWords";

export function TorchSwitch({ taking: { access, torch, setTorch } }: { taking: PhotoTaking }) {
  const styles = useStyles();
  const { words } = useWords();
  const control = words("vision.torch");
  const ink = torch ? "onPrimary" : "primaryText";
  return (
    access === "granted" && (
      <Control
        {...control}
        role="switch"
        chosen={torch}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, torch && styles.lit]}
      >
        <Icon name={torch ? "flashlight" : "flashlight-outline"} color={ink} />
        <AppText bold fitted color={ink}>
          {control.label}
        </AppText>
      </Control>
    )
  );
}

const useStyles = stylesFor(({ colors, space, corner }) =>
  StyleSheet.create({
    torch: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      maxWidth: "100%",
      paddingHorizontal: space.sm,
      borderRadius: corner.control,
    },
    lit: { backgroundColor: colors.primary },
  }),
);
