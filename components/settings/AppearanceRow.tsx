import { Choices } from "@/components/common/Chips";
import { RowGroup } from "@/components/common/Layout";
import { Row, SwitchRow } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { useCondition } from "@/context/services";
import { useSettingControl } from "@/hooks/useSettingControl";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { settingsSchema } from "@/utils/records/settings";

export function AppearanceRow() {
  const { t, words } = useWords();
  const sheet = useSheet();
  const appearance = useSettingControl("appearance");
  const contrast = useSettingControl("highContrast");
  const fromPhone = useCondition("highContrast");
  const highContrast = contrast.value || fromPhone;
  const row = words("settings.appearance");
  return (
    <>
      <Row
        {...row}
        icon="color-palette-outline"
        details={[
          t(`settings.appearances.${appearance.value}`),
          highContrast && t("settings.highContrast.label"),
        ]}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={row.label}>
        <Choices
          {...appearance}
          label={row.label}
          options={settingsSchema.shape.appearance.options.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
            hint: t("settings.appearanceHint"),
          }))}
        />
        <RowGroup>
          <SwitchRow
            {...words("settings.highContrast")}
            icon="contrast-outline"
            unavailable={fromPhone ? t("settings.contrastFromPhone") : undefined}
            value={highContrast}
            onChange={contrast.onChange}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
