import { EventEmitter } from "node:events";
import { connect, type Socket } from "node:net";
import { createInterface } from "node:readline";
import { deserialize, serialize } from "node:v8";
import type { Port } from "@jackdaw/desktop/src/main/history/threadCalls";

export const LOOPBACK = "127.0.0.1";

/** Named channels between a program under Wine and the one that started it. Pipes do not cross. */
export const channelsOver = (socket: Socket) => {
  const arrivals = new EventEmitter();
  createInterface(socket.setNoDelay())
    .on("line", (line) =>
      arrivals.emit(
        ...(deserialize(Buffer.from(line, "base64")) as [string, unknown]),
      ),
    )
    .on("error", () => socket.destroy());

  return (name: string): Port => ({
    postMessage: (message) =>
      socket.write(`${serialize([name, message]).toString("base64")}\n`),
    on: (_event, listener) => arrivals.on(name, listener),
  });
};

/** For the program under Wine, which ends when its starter hangs up. */
export const channelsToStarter = () =>
  channelsOver(
    connect(Number(process.argv[2]), LOOPBACK).on("close", () =>
      process.exit(),
    ),
  );
