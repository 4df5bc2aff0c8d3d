import { useNavigation, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useServices } from "@/context/services";
import type { MaterialRef } from "@/utils/records/grounding";
import type { ItemRef } from "@/utils/records/items";
import type { StackRoutes } from "@/utils/routes";

export interface ScreenProps<Name extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, Name>;
}

export const useStack = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();

const SCREENS = { capture: "Capture", recording: "Recording", conversation: "Conversation" } as const;

export function useOpenItem() {
  const stack = useStack();
  return ({ kind, id }: ItemRef, where?: Omit<StackRoutes["Conversation"], "id">) => {
    // A second tap, or work that ends after the student has moved on, opens nothing.
    if (!stack.isFocused()) return;
    if (kind === "course") stack.navigate("Courses");
    else stack.push(SCREENS[kind], { id, ...where });
  };
}

export function useNewChat() {
  const open = useOpenItem();
  const { system } = useServices().device;
  return (about?: MaterialRef) => open({ kind: "conversation", id: system.newId() }, { about });
}
