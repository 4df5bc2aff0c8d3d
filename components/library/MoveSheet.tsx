import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { useServices } from "@/context/services";
import { useCourses, type Course } from "@/hooks/useCourses";
import { useSheet, type SheetControl } from "@/hooks/useSheet";
import { useWords } from "@/hooks/useWords";
import { createCourse, moveToCourse } from "@/services/courses";
import type { ItemRecord } from "@/utils/records/items";
import { CourseChoices } from "./CourseChoices";
import { NameSheet } from "./NameSheet";

/** Puts an item in a course, which can be made on the spot. */
export function MoveSheet({ sheet, item }: { sheet: SheetControl; item: ItemRecord }) {
  const services = useServices();
  const { notices } = services;
  const { t, words } = useWords();
  const courses = useCourses() ?? [];
  const naming = useSheet();
  const move = async (course: Course | null) => {
    await moveToCourse(services, item, course?.id ?? null);
    return course ? t("courses.moved", { name: course.title }) : t("courses.movedOut");
  };
  const choose = (course: Course | null) =>
    sheet.close(() => void notices.attempt(move(course).then((news) => notices.confirm(news))));
  return (
    <>
      <Sheet sheet={sheet} title={t("courses.move.label")} dismiss={words("common.cancel")}>
        {courses.length > 0 && (
          <CourseChoices
            courses={courses}
            none={words("courses.none")}
            hint={t("courses.moveHint")}
            value={item.courseId}
            onChange={choose}
          />
        )}
        <Button {...words("courses.new")} icon="add" onPress={() => sheet.close(naming.open)} />
      </Sheet>
      <NameSheet
        sheet={naming}
        title={t("courses.new.label")}
        save={async (name) => move(await createCourse(services, name))}
      />
    </>
  );
}
