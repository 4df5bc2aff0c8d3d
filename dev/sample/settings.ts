import { serialize } from "@/utils/records/format";
import { USUAL_SETTINGS, type Settings } from "@/utils/records/settings";

/** The stored settings of a student who has seen the tutorial. */
export const storedSettings = (settings: Partial<Settings> & Pick<Settings, "installId">) =>
  serialize({
    ...USUAL_SETTINGS,
    autoRead: true,
    appLanguage: "en",
    tutorialSeen: true,
    ...settings,
  } satisfies Settings);
