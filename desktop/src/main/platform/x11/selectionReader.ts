import { NONE, type XConnection } from "./connection";
import { onceSlotIs, readSlot, type Slot } from "./properties";
import { compoundTextToUtf8 } from "./xlib";

/** Reads the clipboard in one format (ICCCM, chapter 2). */
export const createSelectionReader = async (x: XConnection) => {
  const [clipboard, incremental, compoundText, property] = await Promise.all([
    x.atom("CLIPBOARD"),
    x.atom("INCR"),
    x.atom("COMPOUND_TEXT"),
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

      const { type, data } = await readSlot(x, slot);
      if (data.length === 0) return { type, data: Buffer.concat(pieces) };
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

    const first = await readSlot(x, slot);
    return first.type === incremental ? receivePieces(slot, limit) : first;
  };

  return async (format: string, limit = Infinity) => {
    const window = idleWindows.pop() ?? x.createWindow();
    const answer = await receive(
      { window, property },
      await x.atom(format),
      limit,
    );
    if (!answer) {
      x.client.DestroyWindow(window);
      return null;
    }

    x.client.DeleteProperty(window, property);
    idleWindows.push(window);
    // Asked for TEXT, an owner answers in whichever encoding it likes.
    return answer.type === compoundText
      ? compoundTextToUtf8(x.displayName, answer)
      : answer.data;
  };
};
