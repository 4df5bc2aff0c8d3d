import { useEffect, useState } from "react";

/** How the latest call of `load` ended. It is called again when it changes, and the last outcome stays meanwhile. */
export function useAwaited<Value>(load: () => Promise<Value>): { value?: Value; error?: unknown } {
  const [outcome, setOutcome] = useState<{ value?: Value; error?: unknown }>({});
  useEffect(() => {
    let latest = true;
    load().then(
      (value) => latest && setOutcome({ value }),
      (error: unknown) => latest && setOutcome({ error }),
    );
    return () => {
      latest = false;
    };
  }, [load]);
  return outcome;
}
