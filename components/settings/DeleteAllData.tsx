import { Button } from "@/components/common/Button";
import { Confirm } from "@/components/common/Confirm";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";

export function DeleteAllData() {
  const { t, words } = useWords();
  const { deleteAllData, notices, settings, translator } = useServices();
  const { busy, run } = useAction();
  const sheet = useSheet();

  const wipe = async () => {
    await deleteAllData();
    // The app is back in the phone's language, whose words may still be loading.
    const translate = await translator.changeLanguage(settings.state.getState().appLanguage);
    notices.confirm(translate("settings.deleted"));
  };

  return (
    <>
      <Button {...words("settings.deleteAll")} danger busy={busy} icon="trash-outline" onPress={sheet.open} />
      <Confirm
        sheet={sheet}
        title={t("settings.deleteTitle")}
        text={t("settings.deleteText")}
        onConfirm={() => run(wipe)}
      />
    </>
  );
}
