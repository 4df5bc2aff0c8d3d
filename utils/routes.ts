import type { NavigatorScreenParams } from "@react-navigation/native";
import type { MaterialRef } from "./records/grounding";
import type { ItemRef } from "./records/items";
import type { Place } from "./sections";

export type TabRoutes = {
  Vision: undefined;
  Audio: undefined;
  Chat: undefined;
  Settings: undefined;
};

/** With `place`, the reader opens there, and a lecture's audio is cued to it. With `play`, it starts too. */
interface ItemParams {
  id: string;
  place?: Place;
  play?: boolean;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Tutorial: undefined;
  Capture: ItemParams;
  /** The camera, to retake a page or to add one. */
  Photograph: { captureId: string; pageId?: string };
  Photo: { captureId: string; file: string };
  Pages: { captureId: string };
  Recording: ItemParams;
  /** The conversation need not exist yet: its first message makes it. */
  Conversation: ItemParams & { about?: MaterialRef };
  Search: undefined;
  Courses: undefined;
  Storage: undefined;
  Deck: { source: ItemRef<"capture" | "recording"> };
  /** Without a source, every card that is due. */
  Review: { source?: ItemRef<"capture" | "recording"> };
  Language: { setting: "appLanguage" | "answerLanguage" };
  Voices: undefined;
  Privacy: undefined;
};
