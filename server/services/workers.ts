import { stopDocuments, warmDocuments } from "./documents/pool";
import { stopMath, warmMath } from "./math/pool";

/** Loads the workers' libraries, so that the first student does not wait for them. */
export async function warmWorkers(): Promise<void> {
  await Promise.all([warmMath(), warmDocuments()]);
}

export async function stopWorkers(): Promise<void> {
  await Promise.all([stopMath(), stopDocuments()]);
}
