import { createSignal } from "@jackdaw/common/system/signal";
import type { OwnerChange } from "x11";
import { formatsOf } from "../linux/formats";
import { HAND_OVER_MS, offerOf } from "../linux/selection";
import type { CopySource, Offer, SystemClipboard } from "../platform";
import { waitUntil } from "../waitUntil";
import { focusedAppWindow, isGone, processOf } from "./appWindows";
import { ask, NONE, type XConnection } from "./connection";
import { createSelectionOwner } from "./selectionOwner";
import { createSelectionReader } from "./selectionReader";

/** A new owner, a destroyed window and a closed client. */
const EVERY_CHANGE_OF_OWNER = 0b111;
const SET_BY_APP = 0;

interface State extends OwnerChange {
  types: Promise<string[]>;
}

const sourceOf = async (x: XConnection, owner: number): Promise<CopySource> => {
  const [copier, window] = await Promise.all([
    processOf(x, owner),
    focusedAppWindow(x),
  ]);
  const focused = window && (await processOf(x, window.id));
  return {
    app: window?.app,
    otherNames: [window?.instance ?? "", copier?.program ?? ""],
    isByApp: copier && focused ? copier.id === focused.id : undefined,
  };
};

/** Mutter keeps one format of each copy, and offers only that once the copy's app has quit. */
const isRemnantOf = (former: string[], types: string[]) => {
  const [kept, ...others] = new Set(types.filter((type) => type.includes("/")));
  return (
    kept !== undefined &&
    others.length === 0 &&
    former.includes(kept) &&
    types.length < former.length
  );
};

/** The clipboard, watched through XFixes events and never polled. */
export const openClipboard = async (
  x: XConnection,
  { isXWayland }: { isXWayland: boolean },
): Promise<SystemClipboard> => {
  const read = await createSelectionReader(x);
  const ours = await createSelectionOwner(x, "CLIPBOARD");
  const manager = await x.atom("CLIPBOARD_MANAGER");
  const changed = createSignal<Promise<Offer>>();

  const readTypes = async () => {
    const atoms = new Uint8Array((await read("TARGETS")) ?? []);
    return Promise.all(
      Array.from(new Uint32Array(atoms.buffer, 0, atoms.length >> 2), (atom) =>
        x.atomName(atom).catch(() => ""),
      ),
    );
  };

  let latest: State = {
    owner: NONE,
    subtype: SET_BY_APP,
    timestamp: 0,
    types: readTypes(),
  };

  const isHandedOver = async (state: State, former: State) => {
    const hasJustQuit =
      former.subtype !== SET_BY_APP &&
      state.timestamp - former.timestamp < HAND_OVER_MS;
    if (hasJustQuit) return true;
    if (isXWayland) return isRemnantOf(await former.types, await state.types);
    return (
      state.owner ===
      (await ask((reply) => x.client.GetSelectionOwner(manager, reply)))
    );
  };

  // Some apps give the clipboard up just before they quit, or before each new copy.
  const wasCleared = async (state: State, former: State) => {
    // XWayland's owner stands for every Wayland app, and stays when one of them clears.
    const isEmpty =
      state.owner === NONE || (isXWayland && (await state.types).length === 0);
    const hasOtherCause = () => latest !== state || isGone(x, former.owner);
    return isEmpty && !(await waitUntil(hasOtherCause));
  };

  const survey = async (state: State, former: State) => {
    const [types, source, isFromKeeper] = await Promise.all([
      state.types,
      sourceOf(x, state.owner),
      isHandedOver(state, former),
    ]);
    return offerOf({
      types,
      source,
      mayBeRepeat: isFromKeeper && !source.isByApp,
      isReplaced: () => latest !== state,
      wasCleared: () => wasCleared(state, former),
      read,
    });
  };

  const fixes = await x.extension("fixes");
  fixes.SelectSelectionInput(
    ours.window,
    await x.atom("CLIPBOARD"),
    EVERY_CHANGE_OF_OWNER,
  );
  x.onEvent((event) => {
    if (!("subtype" in event)) return;
    // Emptying an empty clipboard changes nothing.
    if (event.owner === NONE && latest.owner === NONE) return;

    const former = latest;
    const isOurs = event.owner === ours.window;
    const hasNews = !isOurs && event.owner !== NONE;
    latest = { ...event, types: hasNews ? readTypes() : Promise.resolve([]) };
    if (!isOurs) changed.emit(survey(latest, former));
  });

  return {
    onChange: changed.subscribe,
    catchUp: () => x.client.sync(),
    write: async (content) => ours.offer(await formatsOf(content)),
  };
};
