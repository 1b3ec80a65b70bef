import { createSignal } from "@jackdaw/common/system/signal";
import { createQueue } from "@jackdaw/common/system/tasks";
import type { Pane } from "@jackdaw/desktop/src/contracts/messages";
import type { Outgoing, PasteTarget, Platform } from "../platform/platform";
import { waitUntil } from "../platform/waitUntil";

export type Picker = ReturnType<typeof createPicker>;

/** Shows and hides the picker's window, and remembers which window it took the focus from. */
export const createPicker = ({
  window,
  focusPicker,
  focusedWindow,
  isKeyHeld,
}: Platform) => {
  const inTurn = createQueue();
  const paneChanged = createSignal<Pane | null>();
  let visit: { target: PasteTarget | null } | null = null;

  const hide = () => {
    visit = null;
    window.hide();
    paneChanged.emit(null);
  };

  const open = (pane: Pane = "clips") =>
    inTurn(async () => {
      visit ??= { target: await focusedWindow() };
      paneChanged.emit(pane);
      window.show();
      await focusPicker();
    });

  const close = () =>
    inTurn(async () => {
      const target = visit?.target;
      hide();
      await target?.focus();
    });

  const pasteInto = async (target: PasteTarget, content: Outgoing) => {
    // A Return that is still down would repeat in the other window, and send what was pasted.
    if (!(await waitUntil(async () => !(await isKeyHeld())))) return "keyHeld";
    if (!(await target.focus())) return "noWindow";
    return (await target.pressPaste(content)) ? "pasted" : "notPermitted";
  };

  /** When it cannot paste, the picker stays open to say why. */
  const paste = (content: Outgoing) =>
    inTurn(async () => {
      const outcome = visit?.target
        ? await pasteInto(visit.target, content)
        : "noWindow";
      if (outcome === "pasted") hide();
      else if (visit) await focusPicker();
      return outcome;
    });

  window.onDismiss(hide);
  return {
    isOpen: () => visit !== null,
    open,
    close,
    paste,
    onPaneChange: paneChanged.subscribe,
  };
};
