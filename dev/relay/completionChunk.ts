/** One event of a streamed chat completion, with the fields that a vendor sends. */
export function completionChunk(delta: object, finishReason: string | null = null): string {
  const chunk = {
    id: "chatcmpl-stand-in",
    object: "chat.completion.chunk",
    created: 1_700_000_000,
    model: "stand-in-writer",
    choices: [{ index: 0, delta, logprobs: null, finish_reason: finishReason }],
  };
  return `data: ${JSON.stringify(chunk)}\n\n`;
}

export const completionEnd = (finishReason = "stop") =>
  `${completionChunk({}, finishReason)}data: [DONE]\n\n`;
