import { createQueue } from "@jackdaw/common/system/tasks";
import {
  modifierMask,
  type Shortcut,
} from "@jackdaw/desktop/src/contracts/shortcut";
import { ask, type XConnection } from "./connection";
import { keycodesOf } from "./keys";

const MODIFIER_BITS = { Shift: 1, Ctrl: 4, Alt: 8, Meta: 64 };
const ALL_MODIFIERS = Object.values(MODIFIER_BITS).reduce((a, b) => a | b);
const CAPS_LOCK = 2;
const NUM_LOCK = 16;
/** X counts these as modifiers, so a shortcut is grabbed once for each. */
const LOCK_STATES = [0, CAPS_LOCK, NUM_LOCK, CAPS_LOCK | NUM_LOCK];

const FREEZE = 0;
const LET_RUN = 1;
const NOW = 0;

/**
 * Grabs one key combination, and so never sees another key. From its press until `onPress` is done,
 * the server holds back what is typed, then delivers it to whichever window has focus.
 */
export const grabShortcut = async (
  x: XConnection,
  shortcut: Shortcut,
  onPress: () => Promise<void>,
) => {
  const { client, root } = x;
  const modifiers = modifierMask(shortcut, MODIFIER_BITS);
  const masks = LOCK_STATES.map((locks) => modifiers | locks);
  const inTurn = createQueue();
  let grabbed: number | undefined;

  const ungrab = () => {
    if (grabbed === undefined) return;
    for (const mask of masks) client.UngrabKey(root, grabbed, mask);
    grabbed = undefined;
  };

  /** Moves the grab to where the current layout has the key. A layout without it keeps the old place. */
  const grab = async () => {
    const [keycode] = (await keycodesOf(x, [shortcut.key])) ?? [];
    if (keycode === undefined || keycode === grabbed) return false;

    ungrab();
    grabbed = keycode;
    const results = await Promise.allSettled(
      masks.map((mask) =>
        ask((reply) =>
          client.GrabKey(root, false, mask, keycode, LET_RUN, FREEZE, reply),
        ),
      ),
    );
    return results.every(({ status }) => status === "fulfilled");
  };

  const unsubscribe = x.onEvent((event) => {
    if (event.name === "MappingNotify") void inTurn(grab);
    if (
      event.name === "KeyPress" &&
      event.keycode === grabbed &&
      (event.buttons & ALL_MODIFIERS) === modifiers
    )
      void onPress().finally(() => client.UngrabKeyboard(NOW));
  });

  // Stopped by Ctrl+Z in its terminal, this process could never let a frozen keyboard go.
  const suspend = async () => {
    ungrab();
    await client.sync();
    process.kill(process.pid, "SIGSTOP");
    await grab();
  };
  const onCtrlZ = () => void inTurn(suspend);
  process.on("SIGTSTP", onCtrlZ);

  const release = () => {
    process.off("SIGTSTP", onCtrlZ);
    unsubscribe();
    ungrab();
    // A press that is already on its way would otherwise leave the keyboard frozen.
    client.UngrabKeyboard(NOW);
  };

  if (await inTurn(grab)) return release;
  release();
  return null;
};
