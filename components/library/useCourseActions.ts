import { useServices } from "@/context/services";
import type { Course } from "@/hooks/useCourses";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";

export function useCourseActions() {
  const { device, settings, notices } = useServices();
  const { t } = useWords();
  const stack = useStack();
  const select = async (course: Course | null) => {
    await settings.update({ courseId: course?.id ?? null });
    notices.confirm(course ? t("courses.showing", { name: course.title }) : t("courses.showingAll"));
  };
  return {
    /** Makes the lists show one course, or everything. */
    select: (course: Course | null) => void notices.attempt(select(course)),
    ask: ({ kind, id }: Course) =>
      stack.navigate("Conversation", { id: device.system.newId(), about: { kind, id } }),
  };
}
