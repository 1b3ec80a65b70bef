import { createSignal } from "@jackdaw/common/system/signal";
import { createQueue } from "@jackdaw/common/system/tasks";
import type { Pane } from "@jackdaw/desktop/src/contracts/messages";
import { createStore } from "zustand/vanilla";
import type { Outgoing, PasteTarget, Platform } from "../platform/platform";
import { waitUntil } from "../platform/waitUntil";

/** Where Return can only copy, the picker says so for this long and then makes way. */
const COPIED_MS = 1_200;

/** One showing of the picker. */
interface Visit {
  target: PasteTarget | null;
}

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
  const visit = createStore<Visit | null>(() => null);

  const hide = () => {
    window.hide();
    paneChanged.emit(null);
    visit.setState(null);
  };

  const open = (pane: Pane = "clips") =>
    inTurn(async () => {
      const { target } = visit.getState() ?? { target: await focusedWindow() };
      visit.setState({ target }, true);
      paneChanged.emit(pane);
      window.show();
      await focusPicker();
    });

  const close = () =>
    inTurn(async () => {
      const target = visit.getState()?.target;
      hide();
      await target?.focus();
    });

  const closeSoon = () => {
    const current = visit.getState();
    setTimeout(() => {
      if (visit.getState() === current) void close();
    }, COPIED_MS);
  };

  const pasteInto = async (
    { focus, pressPaste }: PasteTarget,
    content: Outgoing,
  ) => {
    if (!pressPaste) return "onlyCopied";
    // A Return that is still down would repeat in the other window, and send what was pasted.
    if (!(await waitUntil(async () => !(await isKeyHeld())))) return "keyHeld";
    if (!(await focus())) return "noWindow";
    return (await pressPaste(content)) ? "pasted" : "notPermitted";
  };

  /** When it cannot paste, the picker stays open to say why. */
  const paste = (content: Outgoing) =>
    inTurn(async () => {
      const target = visit.getState()?.target;
      const outcome = target ? await pasteInto(target, content) : "noWindow";
      if (outcome === "pasted") hide();
      else if (outcome === "onlyCopied") closeSoon();
      else if (visit.getState()) await focusPicker();
      return outcome;
    });

  window.onDismiss(hide);
  return { visit, open, close, paste, onPaneChange: paneChanged.subscribe };
};
