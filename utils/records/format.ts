import { z } from "zod";

type Stored = Record<string, unknown>;

/**
 * Entry n takes a stored value from format n + 1 to the next. It is handed records, items and settings alike:
 * records and items have a `kind`.
 */
const MIGRATIONS: readonly ((stored: Stored) => Stored)[] = [];

export const FORMAT = MIGRATIONS.length + 1;

export const serialize = (value: object) => JSON.stringify({ format: FORMAT, ...value });

/** Throws on text that is damaged, or that a newer release wrote. */
export function deserialize<Value>(text: string, schema: z.ZodType<Value>, migrations = MIGRATIONS): Value {
  const stored = stampedSchema.parse(JSON.parse(text));
  if (stored.format > migrations.length + 1)
    throw new RangeError(`Format ${stored.format} is newer than this app`);
  return schema.parse(
    migrations.slice(stored.format - 1).reduce<Stored>((value, step) => step(value), stored),
  );
}

const stampedSchema = z.looseObject({ format: z.int().positive() });
