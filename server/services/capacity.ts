import type { RouteName } from "@/contract/routes";
import type { Settings } from "@/server/config/settings";
import { BusyError } from "./busy";

/** How much one network may fill with slow transfers. It is large, since a whole campus can be one network. */
const NETWORK_SHARE = 0.75;

export interface Place {
  /** Says whether the request now goes at the client's pace: while its body arrives, and while its answer leaves. */
  setInTransfer(inTransfer: boolean): void;
  leave(): void;
}

class Bound {
  taken = 0;
  private readonly transfers = new Map<string, number>();

  constructor(
    private readonly places: number,
    private readonly retryAfter: number,
  ) {}

  requireRoom(network: string): void {
    if (this.taken >= this.places) throw new BusyError("full", this.retryAfter);
    if (this.transfersOf(network) >= this.places * NETWORK_SHARE)
      throw new BusyError("address_full", this.retryAfter);
  }

  addTransfers(network: string, change: number): void {
    const count = this.transfersOf(network) + change;
    if (count > 0) this.transfers.set(network, count);
    else this.transfers.delete(network);
  }

  private transfersOf(network: string): number {
    return this.transfers.get(network) ?? 0;
  }
}

/** Bounds the work that one process has in flight. Nothing queues: past a bound, the answer is `busy`. */
export class Capacity {
  stopping = false;
  private readonly requests: Bound;
  private readonly files: Bound;

  constructor(settings: Settings) {
    this.requests = new Bound(settings.MAX_IN_FLIGHT, 5);
    this.files = new Bound(settings.MAX_FILES_IN_FLIGHT, 30);
  }

  requireRoom(route: RouteName, network: string): void {
    for (const bound of this.boundsOf(route)) bound.requireRoom(network);
  }

  /** The place starts in transfer. */
  take(route: RouteName, network: string): Place {
    this.requireRoom(route, network);
    const bounds = this.boundsOf(route);
    let transfers = 0;
    const setInTransfer = (inTransfer: boolean) => {
      for (const bound of bounds) bound.addTransfers(network, Number(inTransfer) - transfers);
      transfers = Number(inTransfer);
    };
    for (const bound of bounds) bound.taken += 1;
    setInTransfer(true);
    return {
      setInTransfer,
      leave() {
        setInTransfer(false);
        for (const bound of bounds.splice(0)) bound.taken -= 1;
      },
    };
  }

  /** Recordings and documents keep a large file on disk, and a processor busy. */
  private boundsOf(route: RouteName): Bound[] {
    return route === "transcribe" || route === "readDocument" ? [this.requests, this.files] : [this.requests];
  }
}
