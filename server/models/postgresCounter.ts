import { Client, Pool } from "pg";
import type { Logger } from "pino";
import { traceOf } from "@/server/config/log";
import { SetupError } from "@/server/config/settings";
import type { Counter } from "./counter";
import { migrate } from "./migrations";

/** A database that takes longer than this is treated as down. */
const PATIENCE_MS = 5000;

/** Connects and migrates. After that, lost connections are replaced as they are needed. */
export async function openPostgresCounter(connectionString: string, log: Logger): Promise<Counter> {
  const connection = { connectionString, connectionTimeoutMillis: PATIENCE_MS };
  const noteLoss = (error: Error) => log.warn({ code: traceOf(error).code }, "lost a database connection");

  let client: Client | undefined;
  try {
    client = new Client(connection).on("error", noteLoss);
    await client.connect();
    await migrate(client);
  } catch (error) {
    const cause = (error instanceof Error && error.message) || traceOf(error).code;
    throw new SetupError(`PostgreSQL at DATABASE_URL cannot be used: ${cause}`);
  } finally {
    await client?.end();
  }

  const pool = new Pool({ ...connection, query_timeout: PATIENCE_MS, max: 4 }).on("error", noteLoss);
  return {
    async add(day, quotas, amount) {
      const { rows } = await pool.query<{ used: number }>(
        "SELECT unnest(add_daily_counts($1, $2, $3, $4)) AS used",
        [day, quotas.map(({ key }) => key), quotas.map(({ cap }) => cap), amount],
      );
      return rows.map(({ used }) => used);
    },
    async forgetBefore(day) {
      await pool.query("DELETE FROM daily_counts WHERE day < $1", [day]);
    },
    async ping() {
      await pool.query("SELECT 1");
    },
    close: () => pool.end(),
  };
}
