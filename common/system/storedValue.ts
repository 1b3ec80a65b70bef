import type { ZodMiniType } from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";
import { parseJson } from "./json";
import type { Preferences } from "./ports";
import { createQueue } from "./tasks";

export type ReadonlyStore<State> = Omit<StoreApi<State>, "setState">;

interface StoredValue<State> extends ReadonlyStore<State> {
  /** Shows the change only once it is stored, so a failed write changes nothing. */
  update: (change: Partial<State>) => Promise<void>;
}

/** A zustand store kept in the preferences. The schema gives every field a default. */
export const loadStoredValue = async <State extends object>(
  preferences: Preferences,
  key: string,
  schema: ZodMiniType<State>,
): Promise<StoredValue<State>> => {
  const stored = parseJson(schema, await preferences.getItem(key));
  const { setState, ...store } = createStore<State>(
    () => stored ?? schema.parse({}),
  );
  const inTurn = createQueue();

  return {
    ...store,
    update: (change) =>
      inTurn(async () => {
        const next = { ...store.getState(), ...change };
        await preferences.setItem(key, JSON.stringify(next));
        setState(next);
      }),
  };
};
