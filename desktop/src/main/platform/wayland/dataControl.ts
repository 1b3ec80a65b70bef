import { createWriteStream, fstatSync } from "node:fs";
import { Socket } from "node:net";
import { createSignal } from "@jackdaw/common/system/signal";
import type { Formats } from "../linux/formats";
import { ANSWER_MS } from "../linux/selection";
import type { Wayland } from "./connection";
import { openPipe } from "./descriptors";

// The standard protocol and wlroots' older one have the same opcodes.
const MANAGER = { createSource: 0, getDevice: 1 };
const DEVICE = { onOffer: 0, onSelection: 1, onPrimarySelection: 3 };
const SET_SELECTION = { clipboard: 0, primary: 2 };
const SOURCE = { offer: 0, destroy: 1, onSend: 0, onCancelled: 1 };
const OFFER = { receive: 0, destroy: 1, onType: 0 };
const NO_OFFER = 0;

const readPipe = (descriptor: number, limit: number) =>
  new Promise<Buffer | null>((resolve) => {
    const pipe = new Socket({ fd: descriptor, writable: false });
    const pieces: Buffer[] = [];
    const finish = (isWhole: boolean) => {
      resolve(isWhole ? Buffer.concat(pieces) : null);
      pipe.destroy();
    };
    pipe.on("data", (piece: Buffer) => {
      pieces.push(piece);
      if (pipe.bytesRead > limit) finish(true);
    });
    pipe.on("end", () => finish(true));
    pipe.on("error", () => finish(false));
    pipe.setTimeout(ANSWER_MS, () => finish(false));
  });

const writeAndClose = (fd: number, bytes: Buffer = Buffer.alloc(0)) => {
  // A file stream would block a thread for as long as a pipe's reader dawdles.
  const output = fstatSync(fd).isFIFO()
    ? new Socket({ fd, readable: false })
    : createWriteStream("", { fd });
  // A reader may stop as soon as it has seen enough.
  output.once("error", () => undefined);
  output.write(bytes, () => output.destroy());
};

export type DataControl = NonNullable<ReturnType<typeof openDataControl>>;

/** The clipboard for an app without the focus. Null if the compositor has no such protocol. */
export const openDataControl = (wayland: Wayland) => {
  const { send, bind, newObject } = wayland;
  const manager =
    bind("ext_data_control_manager_v1", 1) ??
    bind("zwlr_data_control_manager_v1", 2);
  if (manager === null) return null;

  const selected = createSignal<string[]>();
  /** The formats of the offer that the next event is about. */
  let announced: string[] = [];
  let current = NO_OFFER;

  const discard = (offer: number) => {
    if (offer !== NO_OFFER) send(offer, OFFER.destroy);
  };

  const device = newObject({
    [DEVICE.onOffer]: ({ number }) => {
      const types: string[] = (announced = []);
      wayland.listenTo(number(), {
        [OFFER.onType]: ({ string }) => types.push(string()),
      });
    },
    [DEVICE.onSelection]: ({ number }) => {
      discard(current);
      current = number();
      selected.emit(current === NO_OFFER ? [] : announced);
    },
    [DEVICE.onPrimarySelection]: ({ number }) => discard(number()),
  });
  send(manager, MANAGER.getDevice, [device, wayland.seat]);

  const read = async (format: string, limit: number) => {
    if (current === NO_OFFER) return null;

    const { readEnd, writeEnd } = openPipe();
    send(current, OFFER.receive, [format], writeEnd);
    const bytes = await readPipe(readEnd, limit);
    // A pipe also ends when its app quits or is replaced, and the news of that may come later.
    await wayland.sync();
    return bytes;
  };

  const offer = async (
    selection: keyof typeof SET_SELECTION,
    formats: Formats,
  ) => {
    const content = new Map(Object.entries(formats));
    const source = newObject({
      [SOURCE.onSend]: ({ string }) => {
        const descriptor = wayland.takeDescriptor();
        if (descriptor !== undefined)
          writeAndClose(descriptor, content.get(string()));
      },
      [SOURCE.onCancelled]: () => send(source, SOURCE.destroy),
    });
    send(manager, MANAGER.createSource, [source]);
    for (const format of content.keys()) send(source, SOURCE.offer, [format]);
    send(device, SET_SELECTION[selection], [source]);
    if (!(await wayland.sync())) throw new Error("The compositor has hung up");
  };

  return { onSelection: selected.subscribe, read, offer };
};
