import { StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chips";
import { ButtonRow } from "@/components/common/Layout";
import { Sheet } from "@/components/common/Sheet";
import { stylesFor } from "@/context/look";
import { useCourses } from "@/hooks/useCourses";
import { useSelectedCourse } from "@/hooks/useRecords";
import { useSheet } from "@/hooks/useSheet";
import { useStack } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { CourseChoices } from "./CourseChoices";
import { useCourseActions } from "./useCourseActions";

/** One chip, however many courses there are, and nothing for a student who has none. */
export function CourseFilter() {
  const styles = useStyles();
  const { t, words } = useWords();
  const stack = useStack();
  const sheet = useSheet();
  const courses = useCourses();
  const courseId = useSelectedCourse();
  const { select, ask } = useCourseActions();
  if (!courses?.length) return null;

  const selected = courses.find(({ id }) => id === courseId);
  return (
    <>
      <Chip
        label={selected ? t("courses.selected", { name: selected.title }) : t("courses.all.label")}
        hint={t("courses.filterHint")}
        icon={selected ? "funnel" : "funnel-outline"}
        onPress={sheet.open}
        style={styles.chip}
      />
      <Sheet sheet={sheet} title={t("courses.title")}>
        <CourseChoices
          courses={courses}
          none={words("courses.all")}
          hint={t("courses.show.hint")}
          value={courseId}
          onChange={(course) => sheet.close(() => select(course))}
        />
        <ButtonRow>
          {selected && (
            <Button
              {...words("study.ask")}
              icon="chatbubbles-outline"
              onPress={() => sheet.close(() => ask(selected))}
            />
          )}
          <Button
            {...words("courses.edit")}
            icon="create-outline"
            onPress={() => sheet.close(() => stack.navigate("Courses"))}
          />
        </ButtonRow>
      </Sheet>
    </>
  );
}

const useStyles = stylesFor(({ space }) =>
  StyleSheet.create({ chip: { gap: space.sm, paddingHorizontal: space.md } }),
);
