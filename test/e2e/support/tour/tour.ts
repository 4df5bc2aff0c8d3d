import { showcase } from "@/dev/sample/showcase";
import { guide } from "./guide";
import { audio, chat, crash, firstRun, settings, study, vision } from "./legs";

/** Between them, these visit every screen, sheet and main state. Each starts from a launch of its own. */
export const ROUTES = {
  "a first run": [firstRun],
  "Vision and Audio": [vision, audio],
  "Chat and study": [chat, study],
  Settings: [settings, crash],
};

/** Walks one of the routes, and calls `look(name)` at each stop. The study material is always in English. */
export async function tour(student, route, { language = "en", fontScale = 1, ...chosen }, look) {
  const isFirst = ROUTES[route].includes(firstRun);
  if (isFirst) await student.page.context().clearPermissions();
  await student.open({
    settings: {
      appLanguage: language,
      answerLanguage: "en",
      autoRead: false,
      tutorialSeen: !isFirst,
      ...chosen,
    },
    query: { fontScale, mail: "none" },
    library: isFirst ? undefined : showcase(),
  });
  const walker = await guide(student, language, look);
  for (const leg of ROUTES[route]) await leg(walker);
}
