import { createSignal } from "@jackdaw/common/system/signal";
import { openSocket } from "./descriptors";
import {
  createDecoder,
  encodeMessage,
  type Argument,
  type Message,
} from "./wire";

const DISPLAY_ID = 1;
const DISPLAY = { sync: 0, getRegistry: 1, onDeleteId: 1 };
const REGISTRY = { bind: 0, onGlobal: 0 };
const CALLBACK = { onDone: 0 };

/** An object's listeners, by the opcodes of its events. */
type Listeners = Partial<Record<number, (message: Message) => void>>;

export type Wayland = Awaited<ReturnType<typeof connectToWayland>>;

export const connectToWayland = async (socketPath: string) => {
  const objects = new Map<number, Listeners>();
  const descriptors: number[] = [];
  const freeIds: number[] = [];
  const decode = createDecoder();
  const closed = createSignal();
  let lastId = DISPLAY_ID;

  const socket = openSocket(socketPath, {
    onData: (bytes, received) => {
      descriptors.push(...received);
      for (const message of decode(bytes))
        objects.get(message.object)?.[message.opcode]?.(message);
    },
    onClose: closed.emit,
  });

  const send = (
    object: number,
    opcode: number,
    args: Argument[] = [],
    descriptor?: number,
  ) => socket.send(encodeMessage(object, opcode, args), descriptor);

  /** The id for an object that the next request creates. */
  const newObject = (listeners: Listeners = {}) => {
    const id = freeIds.pop() ?? ++lastId;
    objects.set(id, listeners);
    return id;
  };

  /** Resolves once the compositor has dealt with all that was sent. False if it has hung up. */
  const sync = async () =>
    socket.isOpen() &&
    new Promise<boolean>((resolve) => {
      const unsubscribe = closed.subscribe(() => resolve(false));
      const callback = newObject({
        [CALLBACK.onDone]: () => {
          unsubscribe();
          resolve(true);
        },
      });
      send(DISPLAY_ID, DISPLAY.sync, [callback]);
    });

  objects.set(DISPLAY_ID, {
    [DISPLAY.onDeleteId]: ({ number }) => {
      const id = number();
      objects.delete(id);
      freeIds.push(id);
    },
  });

  const globals = new Map<string, { name: number; version: number }>();
  const registry = newObject({
    [REGISTRY.onGlobal]: ({ number, string }) => {
      const [name, face, version] = [number(), string(), number()];
      if (!globals.has(face)) globals.set(face, { name, version });
    },
  });
  send(DISPLAY_ID, DISPLAY.getRegistry, [registry]);
  await sync();

  /** Null if the compositor lacks that version of the interface. */
  const bind = (face: string, version: number, listeners?: Listeners) => {
    const global = globals.get(face);
    if (!global || global.version < version) return null;

    const id = newObject(listeners);
    send(registry, REGISTRY.bind, [global.name, face, version, id]);
    return id;
  };

  const seat = bind("wl_seat", 1);
  if (seat === null) throw new Error("The compositor has no seat");

  return {
    seat,
    send,
    sync,
    bind,
    newObject,
    has: (face: string) => globals.has(face),
    /** For an object that the compositor has created. */
    listenTo: (id: number, listeners: Listeners) => objects.set(id, listeners),
    /** The descriptor that came with the event in hand. */
    takeDescriptor: () => descriptors.shift(),
    onClose: closed.subscribe,
    close: socket.close,
  };
};
