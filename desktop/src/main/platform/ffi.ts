import koffi, { type KoffiFunc } from "koffi";

/** A C pointer. */
export type Handle = bigint | null;

/** Koffi unloads a library that is garbage collected, even while the system still runs its code. */
const keptLoaded = new Set<unknown>();

/** Loads a system library, and returns a way to declare its functions by their C prototypes. */
export const library = (name: string) => {
  const loaded = koffi.load(name);
  keptLoaded.add(loaded);
  return <Call extends (...args: never[]) => unknown>(prototype: string) =>
    loaded.func(prototype) as KoffiFunc<Call>;
};

/** A function that C may call for as long as the process lives. */
export const callback = (
  result: string,
  parameters: string[],
  run: (...args: never[]) => unknown,
) => koffi.register(run, koffi.pointer(koffi.proto(result, parameters)));

/** A copy of memory that C owns. */
export const bytesAt = (pointer: Handle, length: number) =>
  length > 0
    ? Buffer.copyBytesFrom(new Uint8Array(koffi.view(pointer, length)))
    : Buffer.alloc(0);
