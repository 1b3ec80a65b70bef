import { createQueue, type Queue } from "@jackdaw/common/system/tasks";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import type { openTray } from "./tray";

interface Work {
  queues: Record<"inbox" | "clipboard", Queue>;
  /** Only it may write while it is open, since it alone knows which deletes Undo can take back. */
  openTray?: ReturnType<typeof openTray>;
}

const byClipboard = new WeakMap<KeyboardHost["clipboard"], Work>();

/** The clip work under way on a host. Its openings share it with the copies that it hears. */
export const workOn = ({ clipboard }: Pick<KeyboardHost, "clipboard">) => {
  const work: Work = byClipboard.get(clipboard) ?? {
    queues: { inbox: createQueue(), clipboard: createQueue() },
  };
  byClipboard.set(clipboard, work);
  return work;
};
