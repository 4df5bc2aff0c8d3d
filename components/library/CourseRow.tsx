import { Confirm } from "@/components/common/Confirm";
import { RowGroup } from "@/components/common/Layout";
import { MenuSheet } from "@/components/common/MoreMenu";
import { Row } from "@/components/common/Row";
import type { ViewRef } from "@/context/focus";
import { useServices } from "@/context/services";
import { useCatalog } from "@/hooks/useCatalog";
import type { Course } from "@/hooks/useCourses";
import { useSelectedCourse } from "@/hooks/useRecords";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { RenameSheet } from "./RenameSheet";
import { useCourseActions } from "./useCourseActions";

/** A course, and what can be done with it. */
export function CourseRow({ course, ref }: { course: Course; ref: ViewRef }) {
  const { library, notices } = useServices();
  const { t, words } = useWords();
  const { select, ask } = useCourseActions();
  const selected = useSelectedCourse() === course.id;
  const menu = useSheet();
  const rename = useSheet();
  const confirm = useSheet();
  const count = useCatalog(
    (catalog) => catalog.all().filter(({ courseId }) => courseId === course.id).length,
  );
  const remove = async () => {
    await library.remove(course);
    notices.confirm(t("items.deleted"));
  };
  return (
    <>
      <RowGroup>
        <Row
          ref={ref}
          icon="folder-outline"
          label={course.title}
          hint={t("common.more.hint")}
          details={[t("courses.items", { count })]}
          status={selected ? { tone: "success", text: t("courses.inLists") } : undefined}
          onPress={menu.open}
        />
      </RowGroup>
      <MenuSheet
        sheet={menu}
        title={course.title}
        entries={[
          selected
            ? { ...words("courses.all"), icon: "funnel-outline", onPress: () => select(null) }
            : { ...words("courses.show"), icon: "funnel-outline", onPress: () => select(course) },
          { ...words("study.ask"), icon: "chatbubbles-outline", onPress: () => ask(course) },
          { ...words("naming.rename"), icon: "pencil-outline", onPress: rename.open },
          { ...words("items.delete"), icon: "trash-outline", onPress: confirm.open },
        ]}
      />
      <RenameSheet sheet={rename} item={course} />
      <Confirm
        sheet={confirm}
        title={t("courses.deleteTitle")}
        text={t("courses.deleteText")}
        onConfirm={() => void notices.attempt(remove())}
      />
    </>
  );
}
