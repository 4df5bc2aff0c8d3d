import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import type { Conditions, Watched } from "@/services/device/system";
import type { Change, Library } from "@/services/library/library";
import type { CallRelay } from "@/services/relay/relayClient";
import { AppError, failureOf, type Failure } from "@/utils/failure";
import type { ItemRecord, ItemRef, Kind } from "@/utils/records/items";
import { dropJob, findJob, isPending } from "@/utils/records/jobs";
import type { Job } from "@/utils/records/shared";
import type { CrashGuard } from "./crashGuard";
import { liveKey, type JobHandler, type Live } from "./handler";
import { savedTextOf, withEvent } from "./live";

const BUSY_TRIES = 3;
const LONGEST_BUSY_WAIT_SEC = 60;
const CONNECTION_ERRORS: Failure["error"][] = ["unreachable", "dropped", "timeout"];

interface Task {
  key: string;
  record: ItemRecord;
  job: Job;
  busyTries: number;
  /** Set while it runs. */
  controller?: AbortController;
  /** Set while it waits out the relay's Retry-After. */
  timer?: ReturnType<typeof setTimeout>;
  /** The app left the screen during this attempt, so the system may have suspended it. */
  backgrounded?: boolean;
}

interface Surroundings {
  library: Library;
  callRelay: CallRelay;
  conditions: Watched<Conditions>;
  crashGuard: CrashGuard;
  answerLanguage(): string;
}

const pendingIn = (record?: ItemRecord) =>
  new Map(record?.jobs.filter(isPending).map((job) => [liveKey(record, job), job]));

/** Runs all AI work. It follows the jobs in the library's records, so saving one starts it and dropping one stops it. */
export class JobQueue {
  readonly live = createStore<Record<string, Live | undefined>>(() => ({}));
  /** Failures that could not be written to their records. After a restart, those jobs run again. */
  readonly unsaved = createStore<Record<string, Failure | undefined>>(() => ({}));
  readonly events = createNanoEvents<{ ended(record: ItemRecord, job: Job, failure?: Failure): void }>();
  private readonly tasks = new Map<string, Task>();
  private handlers?: Record<Job["type"], JobHandler>;

  constructor(private readonly around: Surroundings) {
    around.library.events.on("saved", (item) => this.follow(item, item));
    around.library.events.on("removed", (ref) => this.follow(ref));
    around.conditions.subscribe(({ foreground }) => {
      for (const task of foreground ? [] : this.running()) {
        task.backgrounded = true;
        around.crashGuard.clear(task.key);
      }
      this.advance();
    });
  }

  /** Starts running jobs, beginning with those that the last launch left. */
  async start(handlers: Record<Job["type"], JobHandler>): Promise<void> {
    const { library, crashGuard } = this.around;
    const unfinished = library.catalog.all().filter((entry) => entry.unfinished);
    const records = (await library.records(unfinished)).filter((record) => record !== null);
    await crashGuard.watch(records.flatMap((record) => [...pendingIn(record).keys()]));
    for (const record of records) {
      if (library.catalog.get(record.id)?.revision === record.revision) this.follow(record, record);
    }
    this.handlers = handlers;
    this.advance();
  }

  /** Ends a job as failed, keeping the text that came. */
  stop(item: ItemRef, job: Job): void {
    const task = this.tasks.get(liveKey(item, job));
    if (task?.controller) return task.controller.abort();
    if (!task) return;
    task.controller = new AbortController();
    void this.fail(task, { error: "stopped" });
  }

  private follow({ id }: ItemRef, record?: ItemRecord): void {
    const wanted = pendingIn(record);
    for (const task of this.tasks.values()) {
      if (task.record.id === id && !wanted.has(task.key)) this.forget(task);
    }
    for (const [key, job] of wanted) {
      const known = this.tasks.has(key) || this.unsaved.getState()[key];
      if (record && !known) this.tasks.set(key, { key, record, job, busyTries: 0 });
    }
    this.advance();
  }

  private forget(task: Task): void {
    this.tasks.delete(task.key);
    this.around.crashGuard.clear(task.key);
    clearTimeout(task.timer);
    task.controller?.abort();
    this.show(task, undefined);
  }

  private running(): Task[] {
    return [...this.tasks.values()].filter((task) => task.controller);
  }

  private advance(): void {
    const { online, foreground } = this.around.conditions.getState();
    if (!online || !this.handlers) return;
    const running = this.running();
    for (const task of this.tasks.values()) {
      const handler = this.handlers[task.job.type];
      if (task.controller || task.timer || (task.backgrounded && !foreground)) continue;
      if (running.filter(({ job }) => job.type === task.job.type).length >= handler.atOnce) continue;
      running.push(task);
      task.controller = new AbortController();
      task.backgrounded = !foreground;
      void this.attempt(task, handler, task.controller.signal);
    }
  }

  private async attempt(task: Task, handler: JobHandler, signal: AbortSignal): Promise<void> {
    const { type, subject } = task.job;
    const language = this.around.answerLanguage();
    let live: Live = { blocks: [], warnings: [], language, uploaded: 0 };
    const show = (next: Live) => !signal.aborted && this.show(task, (live = next));
    show(live);
    try {
      await this.around.crashGuard.admit(task.key);
      const store = await handler.run({
        ref: { kind: task.record.kind, id: task.record.id },
        subject,
        language,
        call: (name, request, { file, onEvent } = {}) =>
          this.around.callRelay(name, request, {
            file,
            signal,
            onUpload: (uploaded) => show({ ...live, uploaded }),
            onEvent: (event) => {
              show(withEvent(live, event));
              onEvent?.(event);
            },
          }),
      });
      const item = await this.save(task, async (draft, folder) => {
        dropJob(draft, type, subject);
        await store(draft, folder);
      });
      this.events.emit("ended", item, task.job);
    } catch (error) {
      const failure = failureOf(error);
      if (this.tasks.get(task.key) !== task) return;
      if (signal.aborted || !this.postpone(task, failure, live)) await this.fail(task, failure, live);
    }
  }

  /** Puts a job back to wait, if what stopped it will pass by itself. */
  private postpone(task: Task, { error, retryAfter = Infinity }: Failure, live: Live): boolean {
    const offline = !this.around.conditions.getState().online && live.blocks.length === 0;
    if (error === "busy" && retryAfter <= LONGEST_BUSY_WAIT_SEC && task.busyTries < BUSY_TRIES) {
      task.busyTries += 1;
      task.timer = setTimeout(() => {
        task.timer = undefined;
        this.advance();
      }, retryAfter * 1000);
    } else if (!CONNECTION_ERRORS.includes(error) || !(offline || task.backgrounded)) {
      return false;
    }
    task.controller = undefined;
    this.around.crashGuard.clear(task.key);
    this.show(task, undefined);
    this.advance();
    return true;
  }

  private async fail(task: Task, failure: Failure, live?: Live): Promise<void> {
    const { type, subject } = task.job;
    const partial = live?.blocks.length ? savedTextOf({ ...live, truncated: true }, live.language) : null;
    const saveWith = (keep?: Change<Kind>) =>
      this.save(task, (item, folder) => {
        item.jobs = item.jobs.map((job) => (liveKey(item, job) === task.key ? { ...job, failure } : job));
        return keep?.(item, folder);
      });
    // Keeping the text can fail for good, as in a damaged chat. The job must end even so.
    const saved = await saveWith(this.handlers?.[type].keep?.(subject, partial))
      .catch(() => saveWith())
      .catch(() => null);
    if (saved) return this.events.emit("ended", saved, task.job, failure);
    if (this.tasks.get(task.key) !== task) return;
    this.unsaved.setState({ [task.key]: failure });
    this.forget(task);
    this.events.emit("ended", task.record, task.job, failure);
    this.advance();
  }

  /** A late answer changes nothing if its item was deleted, or its job dropped or asked for again. */
  private save({ record, job }: Task, change: Change<Kind>) {
    return this.around.library.update(record, (item, folder) => {
      if (findJob(item, job.type, job.subject)?.since !== job.since) throw new AppError("gone");
      return change(item, folder);
    });
  }

  private show({ key }: Task, live: Live | undefined): void {
    const { [key]: old, ...others } = this.live.getState();
    if (live !== old) this.live.setState(live ? { ...others, [key]: live } : others, true);
  }
}
