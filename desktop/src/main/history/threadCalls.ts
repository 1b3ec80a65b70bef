import { createBirpc } from "birpc";

/** A worker, or the port that a worker has to its parent. */
export interface Port {
  postMessage: (message: unknown) => void;
  on: (event: "message", listener: (message: unknown) => void) => unknown;
}

const NO_TIMEOUT = -1;

/** Offers these functions to the thread at the port's other end, and returns that thread's. */
export const callsOver = <Theirs, Ours extends object>(
  port: Port,
  ours: Ours,
) =>
  createBirpc<Theirs, Ours>(ours, {
    post: (message) => port.postMessage(message),
    on: (listener) => port.on("message", listener),
    timeout: NO_TIMEOUT,
  });
