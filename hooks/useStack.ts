import { useNavigation, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ItemRef } from "@/utils/records/items";
import type { StackRoutes } from "@/utils/routes";

export interface ScreenProps<Name extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, Name>;
}

export const useStack = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();

const SCREENS = { capture: "Capture", recording: "Recording", conversation: "Conversation" } as const;

export function useOpenItem() {
  const stack = useStack();
  return ({ kind, id }: ItemRef, where?: Omit<StackRoutes["Capture"], "id">) =>
    kind === "course" ? stack.navigate("Courses") : stack.navigate(SCREENS[kind], { id, ...where });
}
