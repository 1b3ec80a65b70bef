import { setTimeout as sleep } from "node:timers/promises";
import { createSelectionOwner } from "@jackdaw/desktop/src/main/platform/x11/selectionOwner";
import { eventually } from "@jackdaw/dev/src/desktop/sandbox";

/** The X library keeps one table of atoms for all its connections, so each display gets its own copy. */
export const connect = async (display) => {
  jest.resetModules();
  const { connectToX } =
    await import("@jackdaw/desktop/src/main/platform/x11/connection");
  return connectToX(display);
};

/** An app that can do what xclip cannot: offer several formats, keep a pace and clear. */
export const openCopier = async (display) => {
  const x = await connect(display);
  const { offer } = await createSelectionOwner(x, "CLIPBOARD");

  const copyEach = async (copies, gapMs = 0) => {
    for (const formats of copies) {
      await offer(
        Object.fromEntries(
          Object.entries(formats).map(([name, text]) => [
            name,
            Buffer.from(text),
          ]),
        ),
      );
      await sleep(gapMs);
    }
  };
  const clear = async () =>
    x.client.SetSelectionOwner(0, await x.atom("CLIPBOARD"));

  const readers = new Set();
  const targets = await x.atom("TARGETS");
  x.onEvent(({ name, target, requestor }) => {
    if (name === "SelectionRequest" && target !== targets)
      readers.add(requestor);
  });
  const quitOnceRead = async () => {
    await eventually(() => expect(readers.size).toBeGreaterThan(0));
    await x.client.sync();
    x.client.terminate();
  };
  return { copyEach, clear, quitOnceRead };
};
