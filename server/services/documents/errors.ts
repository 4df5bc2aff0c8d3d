import { LIMITS } from "@/contract/limits";
import { RelayError } from "@/server/services/relayError";

const REFUSALS = {
  not_document: ["unsupported_media", "The file is not a PDF, DOCX, PPTX or plain text."],
  not_utf8: ["unsupported_media", "The text is not in UTF-8. Save it as UTF-8 and try again."],
  damaged_file: ["unsupported_media", "The file is damaged."],
  too_many_pages: ["too_large", `The file has more than ${LIMITS.documentPages} pages.`],
  too_complex: ["too_large", "The file takes too much time or memory to read."],
  no_such_pages: ["invalid_request", "The file has none of the pages that were asked for."],
  wrong_password: ["password_required", "The password does not open the file."],
} as const;

export function documentError(reason: keyof typeof REFUSALS): RelayError {
  const [code, message] = REFUSALS[reason];
  return new RelayError(code, { reason, message });
}
