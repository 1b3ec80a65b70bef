import type { CaptureOutcome } from "@jackdaw/common/capture/capture";
import { FREE_PINS } from "@jackdaw/common/clips/tier";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import type { Slices } from "@jackdaw/common/system/slices";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "../engine/clips/tray";
import type { Editing } from "./editing";
import type { Panels } from "./panels";
import { isSearching, trayOf, type View } from "./view";

/** What the user can do with the clips of the tray that is open. */
export const createTrayActions = (
  view: View,
  editing: Editing,
  panels: Panels,
) => {
  const close = () => view.setState({ openHash: null });

  const action =
    <Args extends unknown[]>(
      run: (tray: Tray, ...args: Args) => Promise<void>,
    ) =>
    async (...args: Args) => {
      const tray = trayOf(view.getState());
      close();
      if (tray) await run(tray, ...args);
    };

  /** Nothing that ends after its session may be typed in the next one. */
  const inserter = (tray: Tray) => async (text: Slices) => {
    if (trayOf(view.getState()) === tray) await editing.paste(text);
  };

  const report = ({ toasts }: Tray, outcome: CaptureOutcome): void =>
    toasts.show(
      t(`capture.outcome.${outcome}`),
      outcome === "likelySecret"
        ? { label: t("capture.saveAnyway"), onPress: saveAnyway }
        : undefined,
    );

  const saveAnyway = action(async (tray) =>
    report(tray, await tray.saveAnyway()),
  );

  return {
    open: ({ hash }: SharedClip) => {
      panels.show("clips");
      view.setState({ openHash: hash });
    },
    close,
    saveAnyway,

    saveClipboard: action(async (tray) =>
      report(tray, await tray.saveClipboard()),
    ),

    pasteCopied: action(async (tray) => {
      const outcome = await tray.pasteCopied(inserter(tray));
      if (outcome) report(tray, outcome);
    }),

    paste: action(async (tray, clip: SharedClip) => {
      const pasting = tray.paste(clip, inserter(tray));
      if (isSearching(view.getState())) panels.setQuery(null);
      const result = await pasting;
      if (result !== "inserted") tray.toasts.show(t(`tray.pasted.${result}`));
    }),

    togglePin: action(({ togglePin, toasts }, clip: SharedClip) =>
      togglePin(clip, () =>
        toasts.show(t("tray.pinLimit", { count: FREE_PINS })),
      ),
    ),
    remove: action((tray, clip: SharedClip) => tray.remove([clip])),
  };
};
