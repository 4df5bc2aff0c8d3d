import type { Core } from "@/services/core";

/** The course that the lists show, unless it has been deleted. */
function selectedCourse({ settings, library }: Pick<Core, "settings" | "library">): string | null {
  const { courseId } = settings.state.getState();
  return courseId && library.catalog.get(courseId) ? courseId : null;
}

/** What every new item starts with. It joins the selected course. */
export function newRecord(core: Pick<Core, "device" | "settings" | "library">, title: string) {
  const now = new Date().toISOString();
  return {
    id: core.device.system.newId(),
    title,
    createdAt: now,
    changedAt: now,
    revision: 0,
    courseId: selectedCourse(core),
    jobs: [],
    deck: null,
  };
}
