import path from "node:path";
import dotenv from "dotenv";

/** Adds the repository's .env, if there is one, to the environment. What is already set wins. */
export function loadEnvFile(): void {
  dotenv.config({ path: path.join(__dirname, "..", "..", ".env"), quiet: true });
}
