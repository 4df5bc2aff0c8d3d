import { setImmediate as nextTurn } from "node:timers/promises";
import type { DocumentPage } from "@/contract/results";
import { inParallel } from "@/server/services/inParallel";
import { RelayError } from "@/server/services/relayError";
import type { Work } from "@/server/services/work";
import { documentError } from "./errors";
import { PageCharges } from "./pageCharges";
import { type PreparedPage, unheard } from "./pages";

type Prepare = (page: number, signal: AbortSignal) => Promise<PreparedPage>;

/** The result is held until the end, and formulas' pictures can make it a thousand times the size of the file. */
const MAX_RESULT_CHARS = 48_000_000;

/** Reads several pages at once. The first streams its sentences, and each is sent whole when it is done. */
export async function readPages(
  work: Work,
  numbers: number[],
  prepare: Prepare,
): Promise<{ pages: DocumentPage[]; paused: boolean }> {
  const charges = new PageCharges(work);
  let done = 0;
  let resultChars = 0;
  let firstPrepared: Promise<PreparedPage> | undefined;

  const report = () => work.emit({ event: "progress", data: { done, total: numbers.length } });

  const prepareFirstAlone: Prepare = async (page, signal) => {
    if (!firstPrepared) return (firstPrepared = prepare(page, signal));
    await Promise.allSettled([firstPrepared]);
    // Pages that need no model would otherwise hold the thread from the first to the last.
    await nextTurn();
    return prepare(page, signal);
  };

  async function readPage(
    page: number,
    signal: AbortSignal,
  ): Promise<(DocumentPage & { image?: string }) | null> {
    let prepared: PreparedPage | null = null;
    try {
      if (resultChars > MAX_RESULT_CHARS) throw documentError("too_complex");
      prepared = await charges.admit(() => prepareFirstAlone(page, signal));
      if (!prepared) return null;
      const reading = await prepared.read({ ...(page === numbers[0] ? work : unheard(work)), signal });
      if (prepared.usesModel) work.meter.keep();
      return { number: page, ...reading, image: prepared.image };
    } catch (error) {
      if (signal.aborted || !(error instanceof RelayError)) throw error;
      if (prepared?.usesModel) await work.meter.refund(error.cost);
      return { number: page, text: "", blocks: [], error: error.body, image: prepared?.image };
    }
  }

  report();
  const pace = { concurrency: work.tuning.MODEL_CONCURRENCY, signal: work.signal };
  const pages = await inParallel(numbers, pace, async (number, signal) => {
    const finished = await readPage(number, signal);
    if (!finished) return [];
    work.emit({ event: "page", data: finished });
    done += 1;
    report();
    const { image, ...page } = finished;
    resultChars += JSON.stringify(page).length;
    return [page];
  });
  return { pages: pages.flat(), paused: charges.paused };
}
