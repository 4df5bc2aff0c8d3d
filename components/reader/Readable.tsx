import type { ComponentProps } from "react";
import { Control } from "@/components/common/Control";
import { useReader } from "@/context/reading";
import { useServices } from "@/context/services";
import { useWords } from "@/hooks/useWords";
import type { Place } from "@/utils/sections";

type ReadableProps = Omit<ComponentProps<typeof Control>, "hint" | "onPress"> & { place: Place };

/** Reading matter: one swipe for a screen reader, one tap to read from it, and one action to silence the voice. */
export function Readable({ place, actions = [], role = "text", ...control }: ReadableProps) {
  const { t } = useWords();
  const { narrator } = useServices();
  const reader = useReader();
  const read = () => reader.play(place);
  return (
    <Control
      {...control}
      role={role}
      hint={t("reader.paragraphHint")}
      onPress={read}
      actions={[
        { label: t("reader.fromHere"), run: read },
        { label: t("reader.pause.label"), run: () => narrator.silence() },
        ...actions,
      ]}
    />
  );
}
