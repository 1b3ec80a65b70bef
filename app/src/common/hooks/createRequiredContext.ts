import { createContext, use } from "react";

/** A context with no default, and the hook that reads it. */
export const createRequiredContext = <Value>(name: string) => {
  const Context = createContext<Value | null>(null);
  const useValue = () => {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  };
  return [Context, useValue] as const;
};
