import type { Counter } from "@/server/models/counter";

/** Keeps the day's counts in this process, in place of PostgreSQL. */
export function createMemoryCounter(): Counter {
  const days = new Map<string, Map<string, number>>();
  return {
    async add(day, quotas, amount) {
      const counts = days.get(day) ?? new Map<string, number>();
      days.set(day, counts);
      const before = quotas.map((quota) => ({ ...quota, used: counts.get(quota.key) ?? 0 }));
      if (amount < 0 || before.every(({ used, cap }) => used + amount <= cap)) {
        for (const { key, used } of before) counts.set(key, Math.max(0, used + amount));
      }
      return before.map(({ used }) => used);
    },
    async forgetBefore(day) {
      for (const old of days.keys()) if (old < day) days.delete(old);
    },
    ping: () => Promise.resolve(),
    close: async () => days.clear(),
  };
}
