import type { ClientBase } from "pg";

/** Each runs once, in order. Add to the end, and never edit one that has been released. */
const MIGRATIONS = [
  `
  CREATE TABLE daily_counts (
    day date NOT NULL,
    key text NOT NULL,
    used integer NOT NULL,
    PRIMARY KEY (day, key)
  );

  CREATE FUNCTION add_daily_counts(on_day date, keys text[], caps bigint[], amount integer)
  RETURNS integer[] LANGUAGE plpgsql AS $$
  DECLARE
    counts integer[];
  BEGIN
    -- Every request touches the relay's own row, so they take turns anyway. Not waiting for the disk keeps a turn
    -- short, at the price of the last moment's counts if PostgreSQL itself crashes.
    PERFORM set_config('synchronous_commit', 'off', true), pg_advisory_xact_lock(hashtext('daily_counts'));

    SELECT array_agg(coalesce((SELECT used FROM daily_counts WHERE day = on_day AND key = wanted), 0) ORDER BY place)
      INTO counts FROM unnest(keys) WITH ORDINALITY AS given (wanted, place);

    IF amount < 0 THEN
      DELETE FROM daily_counts WHERE day = on_day AND key = ANY (keys) AND used + amount <= 0;
      UPDATE daily_counts SET used = used + amount WHERE day = on_day AND key = ANY (keys);
    ELSIF NOT EXISTS (SELECT FROM unnest(counts, caps) AS quota (used, cap) WHERE used + amount > cap) THEN
      INSERT INTO daily_counts SELECT on_day, unnest(keys), amount
        ON CONFLICT (day, key) DO UPDATE SET used = daily_counts.used + amount;
    END IF;
    RETURN counts;
  END $$;
  `,
];

/** Brings the database up to date. Processes that start together take turns at the lock. */
export async function migrate(client: ClientBase): Promise<void> {
  await client.query("BEGIN");
  await client.query("SELECT pg_advisory_xact_lock(hashtext('relay_migrations'))");
  await client.query("CREATE TABLE IF NOT EXISTS relay_migrations (version integer PRIMARY KEY)");
  const { rows: applied } = await client.query("SELECT version FROM relay_migrations");
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < applied.length) continue;
    await client.query(sql);
    await client.query("INSERT INTO relay_migrations VALUES ($1)", [index + 1]);
  }
  await client.query("COMMIT");
}
