import type { Request } from "express";

/** Well below the slowest mobile line. With no floor, a byte a minute would hold a place for hours. */
const LEAST_BYTES_PER_SECOND = 500;

/** Calls `onStall` after a period in which next to nothing came. Returns the function that stops watching. */
export function watchUpload({ socket }: Request, periodMs: number, onStall: () => void): () => void {
  let seen = socket.bytesRead;
  const timer = setInterval(() => {
    if (socket.bytesRead - seen < (LEAST_BYTES_PER_SECOND * periodMs) / 1000) onStall();
    seen = socket.bytesRead;
  }, periodMs);
  return () => clearInterval(timer);
}
