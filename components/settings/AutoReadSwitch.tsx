import { SwitchRow } from "@/components/common/Row";
import { useSettingControl } from "@/hooks/useSettingControl";
import { useWords } from "@/hooks/useWords";

export function AutoReadSwitch() {
  const { words } = useWords();
  const autoRead = useSettingControl("autoRead");
  return <SwitchRow {...words("settings.autoRead")} {...autoRead} icon="volume-high-outline" />;
}
