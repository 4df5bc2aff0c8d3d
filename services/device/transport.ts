export interface Post {
  url: string;
  headers: Record<string, string>;
  body:
    | { json: object }
    | { fields: Record<string, string>; file?: { field: string; path: string; type: string } };
  signal: AbortSignal;
  /** From 0 to 1. */
  onUpload(sent: number): void;
  /** Each new piece of the response, whatever its status. */
  onText(text: string): void;
}

export interface Transport {
  /** Rejects if the connection fails or the signal aborts. Header names are in lower case. */
  post(request: Post): Promise<{ status: number; headers: Record<string, unknown>; text: string }>;
}
