import { itemFileName, pathOf } from "@/services/library/folder";
import { memoKey } from "@/services/library/memos";
import { frameRuns } from "@/test/fakes/microphone";
import { filesOf } from "@/utils/records/items";
import { isPending } from "@/utils/records/jobs";

export const itemsOf = ({ library }) =>
  Promise.all(library.catalog.all().map((entry) => library.load(entry)));

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const BOOKKEEPING = ["revision", "since", "changedAt", "durationSec"];

/** Audio stays ADTS if there is no room to make it an m4a, and is the same audio. */
function contentOf({ storage }, path) {
  const bytes = storage.files.get(path);
  return bytes && (/\.(aac|m4a)$/.test(path) ? frameRuns(bytes) : bytes.toString("latin1"));
}

/** All that a student has, with each file's content in place of its name, and without what differs from run to run. */
export async function portraitOf(app) {
  const parts = [JSON.stringify(Object.entries(app.settings.state.getState()).sort())];
  for (const item of await itemsOf(app)) {
    const files = filesOf(item);
    const shown = (key, value) => {
      if (files.includes(value)) return contentOf(app, pathOf(item, value));
      return BOOKKEEPING.includes(key) ? undefined : value;
    };
    parts.push(JSON.stringify([item, await app.library.memos.get(item.id)], shown));
  }
  return parts.map((part) => part.replace(ID, "id")).sort();
}

/** Another app may still be reading these. */
const SHARED = /^cache\/(exports\/|backup\/desk-robin)/;

/** Every file that an item names is there, and the phone holds no other file or key of the student's. */
export async function expectNothingAstray(app) {
  const items = await itemsOf(app);
  const named = items.flatMap((item) =>
    [itemFileName(item.revision), ...filesOf(item)].map((name) => pathOf(item, name)),
  );
  expect([...app.storage.files.keys()].filter((path) => !SHARED.test(path)).sort()).toEqual(named.sort());
  const optional = ["settings", "usage", ...items.map(({ id }) => memoKey(id))];
  const records = app.library.catalog.all().map(({ key }) => key);
  expect([...app.storage.keys.keys()].filter((key) => !optional.includes(key)).sort()).toEqual(
    records.sort(),
  );
}

export async function expectNothingInProgress(app) {
  const busy = ({ jobs, status }) =>
    jobs.some(isPending) || ["pending", "recording", "saved", "transcribing"].includes(status);
  expect((await itemsOf(app)).filter(busy)).toEqual([]);
  expect([app.jobs.live.getState(), app.device.awake.size]).toEqual([{}, 0]);
}
