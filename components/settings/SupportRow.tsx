import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/common/Sheet";
import { useCondition, useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useCopy } from "@/hooks/useCopy";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";

/** Starts a mail to support, or gives the address on a phone that cannot. */
export function SupportRow() {
  const { t, words } = useWords();
  const { device, narrator } = useServices();
  const screenReader = useCondition("screenReader");
  const { run } = useAction();
  const sheet = useSheet();
  const copy = useCopy();
  const { version } = device.system;
  const row = words("support.contact");
  const noMail = t("support.noMail", { address: device.supportEmail });

  const contact = async () => {
    const composed = await device.system.composeMail({
      to: device.supportEmail,
      subject: t("support.subject", { version }),
      body: `\n\n${t("settings.version", { version })}`,
    });
    if (composed) return;
    sheet.open();
    if (!screenReader) narrator.say(noMail);
  };

  return (
    <>
      <Row {...row} icon="mail-outline" onPress={() => run(contact)} />
      <Sheet sheet={sheet} title={row.label}>
        <AppText selectable>{noMail}</AppText>
        <Button
          {...words("support.copy")}
          icon="copy-outline"
          onPress={() => sheet.close(() => copy(device.supportEmail))}
        />
      </Sheet>
    </>
  );
}
