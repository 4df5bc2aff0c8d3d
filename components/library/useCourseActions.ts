import { useServices } from "@/context/services";
import type { Course } from "@/hooks/useCourses";
import { useNewChat } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";

export function useCourseActions() {
  const { settings, notices } = useServices();
  const { t } = useWords();
  const newChat = useNewChat();
  const select = async (course: Course | null) => {
    await settings.update({ courseId: course?.id ?? null });
    notices.confirm(course ? t("courses.showing", { name: course.title }) : t("courses.showingAll"));
  };
  return {
    /** Makes the lists show one course, or everything. */
    select: (course: Course | null) => void notices.attempt(select(course)),
    ask: ({ kind, id }: Course) => newChat({ kind, id }),
  };
}
