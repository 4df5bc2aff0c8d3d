import type { Passage } from "@/contract/requests";

/**
 * The student's material, for a prompt. It is not escaped, because the model must be able to quote `x < 3 & y`
 * as it stands. Only a bracket that would open or close a passage is swapped for a look-alike.
 */
export function passagesForPrompt(passages: Passage[]): string {
  return passages
    .map(({ id, label, text }) => {
      const safeLabel = label
        .replaceAll('"', "'")
        .replace(/[<>\s]+/g, " ")
        .trim();
      return `<passage id="${id}" label="${safeLabel}">${text.replace(/<(?=[\s/]*passage\b)/gi, "＜")}</passage>`;
    })
    .join("\n");
}
