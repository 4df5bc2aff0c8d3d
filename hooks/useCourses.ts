import { useMemo } from "react";
import { useLook } from "@/context/look";
import { useRecords, useShelf } from "./useRecords";
import { useWords } from "./useWords";

export interface Course {
  kind: "course";
  id: string;
  title: string;
}

/** The student's courses, by name. Undefined until they first load. */
export function useCourses(): Course[] | undefined {
  const { t } = useWords();
  const { language } = useLook();
  const rows = useRecords(useShelf("course"));
  return useMemo(() => {
    const { compare } = new Intl.Collator(language, { numeric: true });
    return rows
      ?.map(({ entry: { kind, id }, record }) => ({ kind, id, title: record?.title ?? t("items.damaged") }))
      .sort((a, b) => compare(a.title, b.title));
  }, [rows, language, t]);
}
