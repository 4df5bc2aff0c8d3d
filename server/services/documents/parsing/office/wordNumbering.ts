import type { Document } from "@xmldom/xmldom";
import { listNumber } from "./listNumbers";
import { all, byAttribute, child, setting } from "./xml";

/** Word stores no item's number. Call the result on each item in order: it gives the label, or "" for a bullet. */
export function wordNumbering(xml: Document | undefined): (listId: string, depth: number) => string {
  const definitions = byAttribute(all(xml, "w:abstractNum"), "w:abstractNumId");
  // Lists that share a definition count on from each other, unless one says where it restarts.
  const shared = new Map(
    Array.from(definitions, ([id, definition]) => {
      const counts: number[] = [];
      return [id, { counts, levels: byAttribute(all(definition, "w:lvl"), "w:ilvl") }];
    }),
  );
  const lists = byAttribute(all(xml, "w:num"), "w:numId");
  const begun = new Set<string>();

  return (listId, depth) => {
    const list = lists.get(listId);
    const { counts = [], levels } = shared.get(setting(list, "w:abstractNumId")) ?? {};
    const overrides = byAttribute(all(list, "w:lvlOverride"), "w:ilvl");
    const level = (at: number) => child(overrides.get(`${at}`), "w:lvl") ?? levels?.get(`${at}`);
    const restart = (at: number) => setting(overrides.get(`${at}`), "w:startOverride");
    const start = (at: number) => Number(restart(at) ?? setting(level(at), "w:start") ?? 1);
    const format = (at: number) => setting(level(at), "w:numFmt") ?? "decimal";

    const last = restart(depth) && !begun.has(`${listId} ${depth}`) ? undefined : counts[depth];
    begun.add(`${listId} ${depth}`);
    counts[depth] = last === undefined ? start(depth) : last + 1;
    counts.length = depth + 1;

    if (format(depth) === "bullet") return "";
    return (setting(level(depth), "w:lvlText") ?? "").replace(/%([1-9])/g, (_, place: string) => {
      const at = Number(place) - 1;
      return format(at) === "none" ? "" : listNumber((counts[at] ??= start(at)), format(at));
    });
  };
}
