import { Page } from "@/components/common/Page";

export function CoursesScreen() {
  return <Page title="Courses" />;
}
