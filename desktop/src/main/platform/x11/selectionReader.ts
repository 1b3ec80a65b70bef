import { NONE, type XConnection } from "./connection";
import { onceSlotIs, readSlot, type Slot } from "./properties";

/**
 * Reads the clipboard in one format (ICCCM, chapter 2). The reader resolves to null if the owner
 * refuses or stalls. What exceeds `limit` bytes may be cut short, but is then still over the limit.
 */
export const createSelectionReader = async (x: XConnection) => {
  const [clipboard, incremental, property] = await Promise.all([
    x.atom("CLIPBOARD"),
    x.atom("INCR"),
    x.atom("JACKDAW_TRANSFER"),
  ]);
  // Each transfer has a window to itself, so a slow owner holds up no other and mixes into none.
  const idleWindows: number[] = [];

  // Even past the limit every piece is taken, since an owner that is left waiting serves nobody else.
  const receivePieces = async (slot: Slot, limit: number) => {
    const pieces: Buffer[] = [];
    for (let length = 0; ;) {
      x.client.DeleteProperty(slot.window, slot.property);
      if (!(await onceSlotIs(x, slot, "written"))) return null;

      const { data } = await readSlot(x, slot);
      if (data.length === 0) return Buffer.concat(pieces);
      if (length <= limit) pieces.push(data);
      length += data.length;
    }
  };

  const receive = async (slot: Slot, target: number, limit: number) => {
    x.client.ConvertSelection(slot.window, clipboard, target, slot.property);
    const answer = await x.nextEvent(
      (event) =>
        event.name === "SelectionNotify" &&
        "requestor" in event &&
        event.requestor === slot.window &&
        event.target === target &&
        event,
    );
    if (!answer || answer.property === NONE) return null;

    const { type, data } = await readSlot(x, slot);
    return type === incremental ? receivePieces(slot, limit) : data;
  };

  return async (format: string, limit = Infinity) => {
    const window = idleWindows.pop() ?? x.createWindow();
    const data = await receive(
      { window, property },
      await x.atom(format),
      limit,
    );
    if (data) {
      x.client.DeleteProperty(window, property);
      idleWindows.push(window);
    } else {
      x.client.DestroyWindow(window);
    }
    return data;
  };
};
