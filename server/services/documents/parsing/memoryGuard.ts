import process from "node:process";

const MEMORY_LIMIT_BYTES = 1024 ** 3;
const CHECK_EVERY_MS = 50;

// This is a thread of the parsing process, so it keeps watch while a parser holds the main one.
setInterval(() => {
  if (process.memoryUsage.rss() > MEMORY_LIMIT_BYTES) process.kill(process.pid, "SIGKILL");
}, CHECK_EVERY_MS);
