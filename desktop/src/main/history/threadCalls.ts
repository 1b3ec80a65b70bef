import type { MessagePort, Worker } from "node:worker_threads";
import { createBirpc } from "birpc";

export type Port = MessagePort | Worker;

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
