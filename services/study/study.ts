import { chatJob } from "@/services/chat/chatJob";
import type { Core } from "@/services/core";
import type { Search } from "@/services/search/search";
import { Material } from "./material";
import { quizJob } from "./quizJob";

/** Questions and quizzes about the student's own material. */
export function createStudy(core: Core, search: Search) {
  const material = new Material(core, search);
  return { material, jobs: { chat: chatJob(core, material), quiz: quizJob(core, material) } };
}
