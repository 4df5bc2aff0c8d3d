import { z } from "zod";
import { errorBodySchema, errorCodeSchema } from "@/contract/errors";

/** Why something did not work: the relay's errors, and the phone's own. Each code has a sentence under `errors`. */
export const failureSchema = errorBodySchema.extend({
  error: z.enum([
    ...errorCodeSchema.options,
    "offline",
    "unreachable",
    "dropped",
    "stopped",
    "save_failed",
    "damaged",
    "gone",
    "picture_too_large",
    "camera_failed",
    "less_complete",
    "no_text",
    "no_new_cards",
    "unexpected",
  ]),
});
export type Failure = z.infer<typeof failureSchema>;

export class AppError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure | Failure["error"], cause?: unknown) {
    const whole = typeof failure === "string" ? { error: failure } : failure;
    super(whole.error, { cause });
    this.failure = whole;
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof AppError ? error.failure : { error: "unexpected" };

/** For `catch`: gives an error that has no code of ours yet this one. */
export const failAs =
  (failure: Failure | Failure["error"]) =>
  (cause: unknown): never => {
    throw cause instanceof AppError ? cause : new AppError(failure, cause);
  };
