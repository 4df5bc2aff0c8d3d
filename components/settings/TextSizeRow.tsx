import { AppText } from "@/components/common/AppText";
import { Choices } from "@/components/common/Chips";
import { Card } from "@/components/common/Layout";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { useLook } from "@/context/look";
import { useSettingControl } from "@/hooks/useSettingControl";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";

const SCALES = [1, 1.25, 1.5, 2, 2.5, 3];

export function TextSizeRow() {
  const { t, words } = useWords();
  const sheet = useSheet();
  const scale = useSettingControl("readingScale");
  const percent = new Intl.NumberFormat(useLook().language, { style: "percent" });
  const row = words("settings.textSize");
  return (
    <>
      <Row {...row} icon="text-outline" details={[percent.format(scale.value)]} onPress={sheet.open} />
      <Sheet sheet={sheet} title={row.label}>
        {/* A sheet grows upwards, so the choices stay under the finger while the sample above them grows. */}
        <Card aria-hidden>
          <AppText reading centered variant="reading">
            {t("settings.textSample")}
          </AppText>
        </Card>
        <Choices
          {...scale}
          label={row.label}
          options={SCALES.map((value) => ({
            value,
            label: percent.format(value),
            hint: t("settings.textSizeHint"),
          }))}
        />
      </Sheet>
    </>
  );
}
