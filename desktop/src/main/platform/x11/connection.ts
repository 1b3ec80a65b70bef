import { access } from "node:fs/promises";
import { createSignal } from "@jackdaw/common/system/signal";
import x11, {
  type Display,
  type Extensions,
  type Reply,
  type XEvent,
} from "x11";
import { ANSWER_MS } from "../linux/selection";

export const NONE = 0;

/** Turns one request with a reply into a promise. */
export const ask = <Value>(request: (reply: Reply<Value>) => unknown) =>
  new Promise<Value>((resolve, reject) => {
    request((error, value) => {
      if (error) reject(error);
      else resolve(value);
      return true;
    });
  });

export type XConnection = Awaited<ReturnType<typeof connectToX>>;

export const connectToX = async (displayName: string) => {
  // Without this check the library would try a local display that is missing over TCP.
  const { host, displayNum } = x11.parseDisplay(displayName);
  if (!host) await access(`/tmp/.X11-unix/X${displayNum}`);

  const display = await ask<Display>((reply) =>
    x11.createClient({ display: displayName, shm: false }, reply),
  );
  const { client } = display;
  const { root } = display.screen[0];
  const events = createSignal<XEvent>();
  client.on("event", events.emit);
  // Other clients' windows can vanish at any moment, and a request to one then fails harmlessly.
  client.on("error", () => undefined);

  /** The next event for which `pick` gives a value, or null if none comes in time. */
  const nextEvent = <Value>(pick: (event: XEvent) => Value | false) =>
    new Promise<Value | null>((resolve) => {
      const finish = (value: Value | null) => {
        clearTimeout(timer);
        unsubscribe();
        resolve(value);
      };
      const timer = setTimeout(finish, ANSWER_MS, null);
      const unsubscribe = events.subscribe((event) => {
        const value = pick(event);
        if (value !== false) finish(value);
      });
    });

  /** An unseen window, for owning or receiving a selection. */
  const createWindow = () => {
    const id = client.AllocID();
    client.CreateWindow(id, root, 0, 0, 1, 1, 0, 0, x11.InputOnly, 0, {
      eventMask: x11.eventMask.PropertyChange,
    });
    return id;
  };

  return {
    displayName,
    client,
    root,
    onEvent: events.subscribe,
    nextEvent,
    createWindow,
    atom: (name: string) =>
      ask<number>((reply) => client.InternAtom(false, name, reply)),
    atomName: (atom: number) =>
      ask<string>((reply) => client.GetAtomName(atom, reply)),
    extension: <Name extends keyof Extensions>(name: Name) =>
      ask<Extensions[Name]>((reply) => client.require(name, reply)),
  };
};
