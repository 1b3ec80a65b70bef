import { readFileSync } from "node:fs";
import { waitUntil } from "../waitUntil";
import { ask, type XConnection } from "./connection";
import { readSlot } from "./properties";

/** The focus can also be None (0) or follow the pointer (1). */
const FIRST_WINDOW_ID = 2;
const VIEWABLE = 2;
const REVERT_TO_POINTER_ROOT = 1;
/** Window managers grant a pager's request without their checks against focus stealing. */
const FROM_PAGER = 2;
const PROCESS_ID_MASK = 2;

export interface AppWindow {
  id: number;
  /** Its class, which names its app. */
  app: string;
  instance: string;
}

const enclosingAppWindow = async (
  x: XConnection,
  id: number,
): Promise<AppWindow | null> => {
  if (id < FIRST_WINDOW_ID || id === x.root) return null;

  const slot = { window: id, property: await x.atom("WM_CLASS") };
  const { data } = await readSlot(x, slot);
  const [instance = "", app] = data.toString().split("\0");
  if (app) return { id, app, instance };

  const { parent } = await ask<{ parent: number }>((reply) =>
    x.client.QueryTree(id, reply),
  );
  return enclosingAppWindow(x, parent);
};

export const focusedAppWindow = async (x: XConnection) => {
  const { focus } = await ask<{ focus: number }>((reply) =>
    x.client.GetInputFocus(reply),
  );
  return enclosingAppWindow(x, focus).catch(() => null);
};

const isViewable = async (x: XConnection, id: number) => {
  const { mapState } = await ask<{ mapState: number }>((reply) =>
    x.client.GetWindowAttributes(id, reply),
  );
  return mapState === VIEWABLE;
};

export const isGone = (x: XConnection, id: number) =>
  isViewable(x, id).then(
    () => false,
    () => true,
  );

/** Gives a window the keyboard. False if it is gone, or does not come to the screen. */
export const activate = async (x: XConnection, id: number) => {
  const isOnScreen = await waitUntil(() => isViewable(x, id)).catch(
    () => false,
  );
  if (!isOnScreen) return false;

  const request = await x.atom("_NET_ACTIVE_WINDOW");
  x.client.SendClientMessage(x.root, id, request, 32, [FROM_PAGER]);
  x.client.SetInputFocus(id, REVERT_TO_POINTER_ROOT);
  return waitUntil(async () => (await focusedAppWindow(x))?.id === id);
};

/** The process behind a window, or null if it is remote or has ended. */
export const processOf = async (x: XConnection, window: number) => {
  try {
    const resources = await x.extension("res");
    const [client] = await ask<{ value: number[] }[]>((reply) =>
      resources.QueryClientIds(
        [{ client: window, mask: PROCESS_ID_MASK }],
        reply,
      ),
    );
    const id = String(client?.value[0]);
    return { id, program: readFileSync(`/proc/${id}/comm`, "utf8").trim() };
  } catch {
    return null;
  }
};
