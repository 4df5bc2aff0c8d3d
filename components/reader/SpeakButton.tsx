import { Button } from "@/components/common/Button";
import { useWords } from "@/hooks/useWords";

export function SpeakButton({ speaking, speak, stop }: { speaking: boolean; speak(): void; stop(): void }) {
  const { words } = useWords();
  return (
    <Button
      {...words(speaking ? "reader.stop" : "reader.speak")}
      size="small"
      icon={speaking ? "stop" : "volume-high-outline"}
      onPress={speaking ? stop : speak}
    />
  );
}
