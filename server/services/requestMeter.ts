import type { Usage } from "@/contract/events";
import { traceOf } from "@/server/config/log";
import type { Quota } from "@/server/models/counter";
import type { RelayParts } from "@/server/relay";
import { BusyError } from "./busy";
import { type Caller, DAY_MS, type Quotas, quotasFor, utcDay } from "./quotas";
import type { Cost, RelayError } from "./relayError";
import type { Meter } from "./work";

/** One request's charges. All of them belong to the day on which it arrived. */
export class RequestMeter implements Meter {
  /** Unknown until the counter has answered once. */
  usage: Usage | undefined;
  private readonly day = utcDay(Date.now());
  private readonly dayEnds = new Date(Date.parse(this.day) + DAY_MS);
  private readonly quotas: Quotas;
  private requests = 0;
  private audioSeconds = 0;
  private turns: Promise<unknown> = Promise.resolve();
  private failed = false;

  constructor(
    private readonly relay: RelayParts,
    caller: Caller,
  ) {
    this.quotas = quotasFor(caller, this.day, relay.settings, relay.addressSecret);
  }

  charge(keep: number): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.failed) return false;
      const { install, address, requests } = this.quotas;
      const cap = install.cap - keep;
      const [own = 0, nearby = 0, all = 0] = await this.add([{ ...install, cap }, address, requests], 1);
      this.noteUsed(own);
      if (own >= cap) return false;
      if (nearby >= address.cap) throw new BusyError("address_limit", this.secondsLeft());
      if (all >= requests.cap) throw new BusyError("request_ceiling", this.secondsLeft());
      this.requests += 1;
      this.noteUsed(own + 1);
      return true;
    });
  }

  chargeAudio(seconds: number): Promise<void> {
    return this.inTurn(async () => {
      if (this.failed) return;
      const amount = Math.ceil(seconds);
      const [used = 0] = await this.add([this.quotas.audio], amount);
      if (used + amount > this.quotas.audio.cap) throw new BusyError("audio_ceiling", this.secondsLeft());
      this.audioSeconds += amount;
    });
  }

  keep(): void {
    this.requests = Math.max(0, this.requests - 1);
  }

  refund(cost: Cost = "work"): Promise<void> {
    return this.inTurn(() => this.giveBack(Math.min(1, this.requests), 0, cost));
  }

  /** Gives back all that is still charged. */
  refundFailure({ cost }: RelayError): Promise<void> {
    this.failed = true;
    return this.inTurn(() => this.giveBack(this.requests, cost === "bill" ? 0 : this.audioSeconds, cost));
  }

  /** The address keeps what cost work, and the relay's ceiling what may be billed, or neither would have a bound. */
  private async giveBack(requests: number, audioSeconds: number, cost: Cost): Promise<void> {
    const { install, address, requests: ceiling, audio } = this.quotas;
    const shared = { nothing: [address, ceiling], work: [ceiling], bill: [] }[cost];
    this.requests -= requests;
    this.audioSeconds -= audioSeconds;
    try {
      if (requests) {
        const [own = 0] = await this.add([install, ...shared], -requests);
        this.noteUsed(Math.max(0, own - requests));
      }
      if (audioSeconds) await this.add([audio], -audioSeconds);
    } catch {
      // The student still gets the answer, or the true reason for its failure.
      this.relay.log.warn({ requests, audioSeconds }, "a refund was lost");
    }
  }

  private async add(quotas: Quota[], amount: number): Promise<number[]> {
    try {
      return await this.relay.counter.add(this.day, quotas, amount);
    } catch (error) {
      this.relay.log.warn({ code: traceOf(error).code }, "the database did not answer");
      throw new BusyError("database");
    }
  }

  /** A document's pages charge at once. Taking turns keeps `usage` current, and lets a refund see every charge. */
  private inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.turns.then(step, step);
    this.turns = result;
    return result;
  }

  private noteUsed(used: number): void {
    this.usage = { left: Math.max(0, this.quotas.install.cap - used), resetsAt: this.dayEnds.toISOString() };
  }

  private secondsLeft(): number {
    return Math.max(1, Math.ceil((this.dayEnds.getTime() - Date.now()) / 1000));
  }
}
