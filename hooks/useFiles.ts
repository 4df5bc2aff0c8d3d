import { useEffect, useRef, useState } from "react";
import type { z } from "zod";
import { useServices } from "@/context/services";
import type { Loaded } from "@/services/reader/sectionFor";
import type { ItemRef } from "@/utils/records/items";

/** Reads an item's JSON files in the order given, the first alone and the rest in ever larger batches. */
export function useFiles<Value>(
  { kind, id }: ItemRef,
  names: readonly (string | null | undefined)[],
  schema: z.ZodType<Value>,
): (name: string | null | undefined) => Loaded<Value> {
  const { library } = useServices();
  const read = useRef(new Map<string, Value | "damaged">());
  const [loaded, setLoaded] = useState<ReadonlyMap<string, Value | "damaged">>(new Map());
  const wanted = [...new Set(names)].filter(Boolean).join("/");

  useEffect(() => {
    let latest = true;
    const folder = library.folder({ kind, id });
    const all = new Set(wanted.split("/").filter(Boolean));
    const values = new Map([...read.current].filter(([name]) => all.has(name)));
    const missing = [...all].filter((name) => !values.has(name));
    read.current = values;
    const load = async (name: string) =>
      values.set(name, await folder.read(name, schema).catch(() => "damaged" as const));
    void (async () => {
      for (let batch = 1; latest && missing.length > 0; batch *= 8) {
        await Promise.all(missing.splice(0, batch).map(load));
        setLoaded(new Map(read.current));
      }
    })();
    return () => {
      latest = false;
    };
  }, [library, kind, id, wanted, schema]);

  return (name) =>
    name ? (loaded.get(name) ?? library.folder({ kind, id }).peek(name, schema) ?? "loading") : null;
}
