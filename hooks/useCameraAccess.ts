import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useCondition, useServices } from "@/context/services";
import { useWords } from "./useWords";

type CameraAccess = "checking" | "granted" | "denied" | "failed";

/** Asks for the camera once, and looks again whenever the student comes back, as from the phone's settings. */
export function useCameraAccess() {
  const { camera } = useServices().device;
  const { t } = useWords();
  const focused = useIsFocused();
  const foreground = useCondition("foreground");
  const active = focused && foreground;
  const asked = useRef(false);
  const [access, setAccess] = useState<CameraAccess>("checking");

  useEffect(() => {
    if (!active) return;
    const check = async (): Promise<CameraAccess> => {
      if ((await camera.permission()) === "granted") return "granted";
      if (asked.current) return "denied";
      asked.current = true;
      return (await camera.askPermission()) === "granted" ? "granted" : "denied";
    };
    check().then(setAccess, () => setAccess("failed"));
  }, [camera, active]);

  const problem =
    access === "denied" ? t("vision.denied") : access === "failed" ? t("vision.noCamera") : undefined;
  return { access, problem, running: active && access === "granted", fail: () => setAccess("failed") };
}
