import { randomUUID } from "node:crypto";
import { Client } from "pg";

const SERVER_URL = process.env.TEST_DATABASE_URL || "postgres://deskrobin:deskrobin@127.0.0.1:5432/postgres";

async function queryOnce(connectionString: string, sql: string) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL server at TEST_DATABASE_URL, for one test or bench run. */
export async function ownDatabase() {
  const name = `desk_robin_${randomUUID().replaceAll("-", "")}`;
  await queryOnce(SERVER_URL, `CREATE DATABASE ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    query: (sql: string) => queryOnce(url.href, sql),
    drop: () => queryOnce(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
