import { bytesAt, library, type Handle } from "../ffi";

export const kernel32 = library("kernel32.dll");

const allocate = kernel32<(flags: number, size: number) => Handle>(
  "void *GlobalAlloc(uint, size_t)",
);
const lock = kernel32<(block: Handle) => Handle>("void *GlobalLock(void *)");
const unlock = kernel32<(block: Handle) => number>("int GlobalUnlock(void *)");
const sizeOf = kernel32<(block: Handle) => number>("size_t GlobalSize(void *)");
const copy = kernel32<(to: Handle, from: Buffer, size: number) => void>(
  "void RtlMoveMemory(void *, void *, size_t)",
);

const MOVEABLE = 2;

/** The bytes of a block of global memory, in which programs hand each other data. */
export const readBlock = (block: Handle, limit: number) => {
  const start = lock(block);
  if (!start) return null;
  const bytes = bytesAt(start, Math.min(sizeOf(block), limit));
  unlock(block);
  return bytes;
};

export const blockOf = (bytes: Buffer) => {
  const block = allocate(MOVEABLE, bytes.length);
  if (!block) throw new Error("There is not enough memory");
  copy(lock(block), bytes, bytes.length);
  unlock(block);
  return block;
};
