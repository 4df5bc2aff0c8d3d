import type { Core } from "@/services/core";
import type { JobHandler } from "@/services/jobs/handler";
import type { Search } from "@/services/search/search";
import { chatJob } from "@/services/chat/chatJob";

export function createStudy(core: Core, _search: Search) {
  const jobs: Partial<Record<"chat" | "quiz", JobHandler>> = { chat: chatJob(core) };
  return { jobs };
}
