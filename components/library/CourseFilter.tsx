export function CourseFilter() {
  return null;
}
