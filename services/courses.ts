import type { ItemRecord, ItemRef } from "@/utils/records/items";
import type { Core } from "./core";
import { newRecord } from "./library/newRecord";

/** A name that is already a course's gives that course, since two of them could not be told apart by ear. */
export async function createCourse(core: Core, title: string): Promise<ItemRecord<"course">> {
  const { library } = core;
  const courses = await library.records(library.catalog.shelves.course);
  return (
    courses.find((course) => course?.title.toLowerCase() === title.toLowerCase()) ??
    library.put<"course">({ ...newRecord(core, title), kind: "course", courseId: null, body: {} })
  );
}

export const moveToCourse = ({ library }: Core, ref: ItemRef, courseId: string | null) =>
  library.update(ref, (item) => {
    item.courseId = courseId;
  });
