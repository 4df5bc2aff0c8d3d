import { RowGroup } from "@/components/common/Layout";
import { Page } from "@/components/common/Page";
import { AutoReadSwitch } from "@/components/settings/AutoReadSwitch";
import { Lesson } from "@/components/tutorial/Lesson";
import { TutorialButtons } from "@/components/tutorial/TutorialButtons";
import { useTutorial } from "@/hooks/useTutorial";

export function TutorialScreen() {
  const tutorial = useTutorial();
  return (
    <Page place="bare" footer={<TutorialButtons tutorial={tutorial} />}>
      <Lesson tutorial={tutorial} />
      {tutorial.topic === "welcome" && (
        <RowGroup>
          <AutoReadSwitch />
        </RowGroup>
      )}
    </Page>
  );
}
