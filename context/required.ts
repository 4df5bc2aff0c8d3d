import { createContext, use } from "react";

/** A context, and a hook that throws outside its provider. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is missing above this component`);
    return value;
  }
  return [Context, useValue] as const;
}
