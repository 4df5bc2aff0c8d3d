import type { Provider } from "./provider";

/** Reports every token to `onToken`, thinking included, and passes on only those that are text. */
export function watched(provider: Provider, onToken: () => void): Provider {
  return {
    complete: (prompt, onText, signal) =>
      provider.complete(
        prompt,
        (text) => {
          onToken();
          if (text) onText(text);
        },
        signal,
      ),
    transcribe: (piece, signal) => provider.transcribe(piece, signal),
  };
}
