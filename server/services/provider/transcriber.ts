import { once } from "node:events";
import { createReadStream } from "node:fs";
import { APIError, type OpenAI } from "openai";
import { z } from "zod";
import { segmentSchema } from "@/contract/results";
import { languageCode, transcriberCode } from "./languageCode";
import type { Heard, Provider } from "./provider";
import { explainFailure, ProviderError, rejectErrorBody } from "./providerError";

const answerSchema = z.object({
  text: z.string(),
  language: z.string().catch(""),
  segments: z.array(segmentSchema).min(1).nullable().catch(null),
});

function heardIn(body: unknown): Heard {
  rejectErrorBody(body);
  const { data } = answerSchema.safeParse(body);
  if (!data) throw new ProviderError("malformed");
  return { ...data, language: languageCode(data.language) };
}

function mayBeAboutFormat(error: unknown): error is APIError {
  const rejected = error instanceof APIError && (error.status === 400 || error.status === 422);
  return rejected && explainFailure(error).body.error !== "refused";
}

export function createTranscriber(client: OpenAI, model: string): Provider["transcribe"] {
  /** Only verbose_json has times and the language. A model that says it lacks it is not asked again. */
  let hasVerbose = true;

  return async ({ path, language }, signal) => {
    async function ask(format: "verbose_json" | "json"): Promise<Heard> {
      const file = createReadStream(path);
      await once(file, "open");
      try {
        const body = {
          model,
          response_format: format,
          ...(language && { language: transcriberCode(language) }),
        };
        return heardIn(await client.audio.transcriptions.create({ ...body, file }, { signal }));
      } finally {
        file.destroy();
      }
    }

    try {
      if (!hasVerbose) return await ask("json");
      return await ask("verbose_json").catch((error: unknown) => {
        if (!mayBeAboutFormat(error)) throw error;
        if (/response_format|verbose_json/.test(`${error.param} ${error.message}`)) hasVerbose = false;
        return ask("json");
      });
    } catch (error) {
      signal.throwIfAborted();
      throw explainFailure(error);
    }
  };
}
