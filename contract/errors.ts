import { z } from "zod";

export const errorCodeSchema = z.enum([
  "invalid_request",
  "too_large",
  "unsupported_media",
  "refused",
  "password_required",
  "rate_limit",
  "provider_failed",
  "busy",
  "timeout",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const ERROR_STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  too_large: 413,
  unsupported_media: 415,
  refused: 422,
  password_required: 422,
  rate_limit: 429,
  provider_failed: 502,
  busy: 503,
  timeout: 504,
};

/** Narrows a code, so that the app can name the cause in the student's language. */
const errorReasonSchema = z.enum([
  "not_picture",
  "not_audio",
  "not_document",
  "damaged_file",
  "not_utf8",
  "audio_too_long",
  "too_many_pages",
  "too_complex",
  "no_such_pages",
  "wrong_password",
  "malformed_reply",
]);

export const errorBodySchema = z.object({
  error: errorCodeSchema,
  /** For `refused`, the provider's safe message. Otherwise English, for developers. */
  message: z.string().optional(),
  reason: errorReasonSchema.optional(),
  /** With `busy`: seconds to wait. The Retry-After header says the same, but a stream has already sent its headers. */
  retryAfter: z.number().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
