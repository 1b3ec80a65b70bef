// What a phone gives its JavaScript, and the bare Hermes VM does not.

/** The VM's own timers ignore their delay. */
const post = setImmediate;
const timers = new Set<object>();
let isStopped = false;

const startTimer = (task: () => void, delayMs = 0) => {
  const dueAt = Date.now() + delayMs;
  const poll = () => {
    if (isStopped || !timers.has(poll)) return;
    if (Date.now() < dueAt) post(poll);
    else if (timers.delete(poll)) task();
  };
  timers.add(poll);
  post(poll);
  return poll;
};

/** Lets the VM exit. */
export const stopTimers = () => {
  isStopped = true;
};

const at = function (this: ArrayLike<unknown>, index: number) {
  return this[index < 0 ? this.length + index : index];
};
for (const { prototype } of [Array, String])
  Object.defineProperty(prototype, "at", { value: at });

Object.assign(globalThis, {
  setTimeout: startTimer,
  clearTimeout: (timer: object) => timers.delete(timer),
  // The keyboard asks only for the length.
  TextEncoder: class {
    encode = (text: string) => new Uint8Array(text.length);
  },
});
