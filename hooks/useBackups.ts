import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "@/context/services";
import { Backups } from "@/services/backup/backups";

/** A screen's Back Up and Restore. Leaving the screen cancels the one that is running. */
export function useBackups(onRestored: () => void): Backups {
  const services = useServices();
  const [backups] = useState(() => new Backups(services));
  const restored = useEffectEvent(onRestored);
  useEffect(() => {
    const unsubscribe = backups.state.subscribe(({ outcome }, { running }) => {
      if (running?.task === "restore" && outcome?.tone === "success") restored();
    });
    return () => {
      unsubscribe();
      backups.cancel();
    };
  }, [backups]);
  return backups;
}
