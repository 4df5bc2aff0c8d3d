import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { EmptyState } from "@/components/common/States";
import { CourseRow } from "@/components/library/CourseRow";
import { NameSheet } from "@/components/library/NameSheet";
import { useServices } from "@/context/services";
import { useCourses } from "@/hooks/useCourses";
import { useNeighbourFocus } from "@/hooks/useNeighbourFocus";
import { useSheet } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { createCourse } from "@/services/courses";

export function CoursesScreen() {
  const services = useServices();
  const { t, words } = useWords();
  const naming = useSheet();
  const add = async (name: string) =>
    t("courses.added", { name: (await createCourse(services, name)).title });
  return (
    <Page title={t("courses.title")}>
      <Button {...words("courses.new")} variant="filled" icon="add" onPress={naming.open} />
      <CourseList />
      <NameSheet sheet={naming} title={t("courses.new.label")} save={add} />
    </Page>
  );
}

function CourseList() {
  const { t } = useWords();
  const courses = useCourses();
  const refOf = useNeighbourFocus(courses?.map(({ id }) => id));
  return (
    <>
      {courses?.length === 0 && <EmptyState icon="folder-open-outline" text={t("courses.empty")} />}
      {courses?.map((course) => (
        <CourseRow key={course.id} ref={refOf(course.id)} course={course} />
      ))}
    </>
  );
}
