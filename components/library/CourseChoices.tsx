import { RowGroup } from "@/components/common/Layout";
import { Row } from "@/components/common/Row";
import type { Course } from "@/hooks/useCourses";
import type { Words } from "@/hooks/useWords";

interface CourseChoicesProps {
  courses: readonly Course[];
  /** The choice that stands for no course. */
  none: Words;
  hint: string;
  value: string | null;
  onChange(course: Course | null): void;
}

export function CourseChoices({ courses, none, hint, value, onChange }: CourseChoicesProps) {
  const chosen = courses.find(({ id }) => id === value) ?? null;
  return (
    <RowGroup>
      {[null, ...courses].map((course) => (
        <Row
          key={course?.id ?? "none"}
          {...(course ? { label: course.title, hint } : none)}
          choice={{ role: "radio", chosen: course === chosen }}
          onPress={() => onChange(course)}
        />
      ))}
    </RowGroup>
  );
}
