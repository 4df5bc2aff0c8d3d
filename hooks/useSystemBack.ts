import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Offers Android's Back to `take` while the screen is in front. If that returns false, Back does as usual. */
export function useSystemBack(take: () => boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const back = BackHandler.addEventListener("hardwareBackPress", take);
      return () => back.remove();
    }, [take]),
  );
}
