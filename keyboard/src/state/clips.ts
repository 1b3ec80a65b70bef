import type { Toast } from "@jackdaw/common/actions/toasts";
import type { CaptureOutcome } from "@jackdaw/common/capture/capture";
import { FREE_PINS } from "@jackdaw/common/clips/tier";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import type { Slices } from "@jackdaw/common/system/slices";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "../engine/clips/tray";
import {
  codeFor,
  destinationOf,
  fitCopy,
  newestFirst,
} from "../engine/offers/fieldFit";
import type { Editing } from "./editing";
import type { Panels } from "./panels";
import { isSearching, trayOf, type View } from "./view";

/** What the user can do with the clips of the tray that is open. */
export const createTrayActions = (
  view: View,
  editing: Editing,
  panels: Panels,
) => {
  const action =
    <Args extends unknown[]>(
      run: (tray: Tray, ...args: Args) => Promise<void>,
    ) =>
    async (...args: Args) => {
      const tray = trayOf(view.getState());
      view.setState({ reading: null });
      if (tray) await run(tray, ...args);
    };

  /** After a paste the keys belong to the field again. */
  const pasteAction: typeof action = (run) =>
    action((tray, ...args) => {
      if (isSearching(view.getState())) panels.finishQuery();
      return run(tray, ...args);
    });

  /** Nothing that ends after its session may be typed in the next one. */
  const insert = async (tray: Tray, text: Slices, typed?: string) => {
    if (trayOf(view.getState()) === tray) await editing.paste(text, typed);
  };

  const destinationFor = (tray: Tray) =>
    destinationOf(view.getState().session, tray.getState().isPro);

  const pasteClip = async (tray: Tray, clip: SharedClip, typed?: string) => {
    const result = await tray.paste(clip, (text) => insert(tray, text, typed));
    if (result !== "inserted") tray.toasts.show(t(`tray.pasted.${result}`));
  };

  const revealNewest = (tray: Tray) => {
    const [justSaved = null] = [...tray.getState().clips].sort(newestFirst);
    view.setState({ justSaved });
  };

  const noticeOf = (outcome: CaptureOutcome): Toast => ({
    message: t(`capture.outcome.${outcome}`),
    action:
      outcome === "likelySecret"
        ? { label: t("capture.saveAnyway"), onPress: saveAnyway }
        : undefined,
  });

  const report = (tray: Tray, outcome: CaptureOutcome) => {
    if (outcome === "saved") revealNewest(tray);
    const { message, action } = noticeOf(outcome);
    tray.toasts.show(message, action);
  };

  const saveAnyway = action(async (tray) =>
    report(tray, await tray.saveAnyway()),
  );

  return {
    noticeOf,
    saveAnyway,

    saveClipboard: action(async (tray) =>
      report(tray, await tray.saveClipboard()),
    ),

    pasteCopied: pasteAction(async (tray) => {
      const outcome = await tray.pasteCopied((copy) =>
        insert(tray, fitCopy(destinationFor(tray), copy)),
      );
      // That it was saved shows, since its clip takes the offer's place.
      if (outcome === "saved") revealNewest(tray);
      else if (outcome) report(tray, outcome);
    }),

    /** Pastes what the field wants of a clip. `typed` found it, and gives way to it. */
    paste: pasteAction((tray, clip: SharedClip, typed?: string) => {
      const code = codeFor(destinationFor(tray), clip);
      return code ? insert(tray, [code], typed) : pasteClip(tray, clip, typed);
    }),
    pasteWhole: pasteAction(pasteClip),
    pastePart: pasteAction((tray, text: string) => insert(tray, [text])),
    undoPaste: () => void editing.edit((typist) => typist.undoPaste()),

    togglePin: action(({ togglePin, toasts }, clip: SharedClip) =>
      togglePin(clip, () =>
        toasts.show(t("tray.pinLimit", { count: FREE_PINS })),
      ),
    ),
    remove: action((tray, clip: SharedClip) => tray.remove([clip])),
  };
};
