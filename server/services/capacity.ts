import type { RouteName } from "@/contract/routes";
import type { Settings } from "@/server/config/settings";
import { BusyError } from "./busy";

/** These keep a large file on disk, and a processor busy. */
const holdsFile = (route: RouteName) => route === "transcribe" || route === "readDocument";

/** Bounds the work that one process has in flight. Nothing queues: past the bound, the answer is `busy`. */
export class Capacity {
  stopping = false;
  private requests = 0;
  private files = 0;

  constructor(private readonly bounds: Pick<Settings, "MAX_IN_FLIGHT" | "MAX_FILES_IN_FLIGHT">) {}

  requireRoom(route: RouteName): void {
    if (this.requests >= this.bounds.MAX_IN_FLIGHT) throw new BusyError("full");
    if (holdsFile(route) && this.files >= this.bounds.MAX_FILES_IN_FLIGHT) throw new BusyError("full", 30);
  }

  /** Returns the function that gives the place back. */
  take(route: RouteName): () => void {
    this.requireRoom(route);
    const files = holdsFile(route) ? 1 : 0;
    this.requests += 1;
    this.files += files;
    return () => {
      this.requests -= 1;
      this.files -= files;
    };
  }
}
