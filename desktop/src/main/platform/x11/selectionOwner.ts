import x11, { type SelectionRequest } from "x11";
import type { Formats } from "../linux/formats";
import { NONE, type XConnection } from "./connection";
import { onceSlotIs, writeSlot, type Slot } from "./properties";

/** One request holds at most 256 KiB. Anything longer than this is sent in pieces. */
const PIECE_BYTES = 192 * 1024;

/** Serves content to other clients through one selection (ICCCM, chapter 2). */
export const createSelectionOwner = async (
  x: XConnection,
  selectionName: "CLIPBOARD" | "PRIMARY",
) => {
  const [selection, targets, timestamp, incremental, atomType, integerType] =
    await Promise.all([
      x.atom(selectionName),
      x.atom("TARGETS"),
      x.atom("TIMESTAMP"),
      x.atom("INCR"),
      x.atom("ATOM"),
      x.atom("INTEGER"),
    ]);
  const window = x.createWindow();
  let owned = { since: 0, formats: new Map<number, Buffer>() };

  const sendPieces = async (slot: Slot, type: number, data: Buffer) => {
    x.client.ChangeWindowAttributes(slot.window, {
      eventMask: x11.eventMask.PropertyChange,
    });
    writeSlot(x, slot, incremental, [data.length]);
    for (
      let start = 0;
      await onceSlotIs(x, slot, "deleted");
      start += PIECE_BYTES
    ) {
      const piece = data.subarray(start, start + PIECE_BYTES);
      writeSlot(x, slot, type, piece);
      if (piece.length === 0) return;
    }
  };

  /** False for a format that is not on offer. */
  const send = (slot: Slot, target: number) => {
    const data = owned.formats.get(target);
    if (target === targets)
      writeSlot(x, slot, atomType, [
        targets,
        timestamp,
        ...owned.formats.keys(),
      ]);
    else if (target === timestamp)
      writeSlot(x, slot, integerType, [owned.since]);
    else if (!data) return false;
    else if (data.length > PIECE_BYTES) void sendPieces(slot, target, data);
    else writeSlot(x, slot, target, data);
    return true;
  };

  const answer = ({ time, requestor, target, property }: SelectionRequest) => {
    const isSent = send({ window: requestor, property }, target);
    x.client.SendEvent(requestor, 0, 0, {
      name: "SelectionNotify",
      time,
      requestor,
      selection,
      target,
      property: isSent ? property : NONE,
    });
  };

  x.onEvent((event) => {
    if (event.name === "SelectionRequest" && event.selection === selection)
      answer(event);
  });

  // The server tells its time only in events, so this causes one.
  const serverTime = async () => {
    const slot = { window, property: timestamp };
    writeSlot(x, slot, integerType, []);
    return (await onceSlotIs(x, slot, "written"))?.time ?? 0;
  };

  const offer = async (content: Formats) => {
    const formats = new Map<number, Buffer>();
    for (const [name, data] of Object.entries(content))
      formats.set(await x.atom(name), data);

    owned = { since: await serverTime(), formats };
    x.client.SetSelectionOwner(window, selection, owned.since);
    await x.client.sync();
  };

  return { window, offer };
};
