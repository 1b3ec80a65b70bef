import type { CaptureOutcome } from "@jackdaw/common/capture/capture";
import { FREE_PINS } from "@jackdaw/common/clips/tier";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { t } from "@jackdaw/common/translations/translate";
import type { Tray } from "../engine/clips/tray";
import type { Editing } from "./editing";
import type { Panels } from "./panels";
import { isSearching, trayOf, type Notice, type View } from "./view";

type Result = "done" | "pinLimit" | "failed";

const noticeOf = (result: Result): Notice | null => {
  if (result === "done") return null;
  return result === "pinLimit"
    ? { text: t("tray.problem.pinLimit", { count: FREE_PINS }) }
    : { text: t("tray.problem.failed") };
};

/** What the user can do with clips, and what the keyboard then says. */
export const createClipActions = (
  view: View,
  editing: Editing,
  panels: Panels,
) => {
  const isCurrent = (tray: Tray) => trayOf(view.getState()) === tray;

  /** Nothing that ends after its session may show in the next one. */
  const action =
    <Args extends unknown[]>(
      run: (tray: Tray, ...args: Args) => Promise<Notice | null>,
    ) =>
    async (...args: Args) => {
      const tray = trayOf(view.getState());
      if (!tray) return;
      const notice = await run(tray, ...args);
      if (isCurrent(tray)) view.setState({ notice });
    };

  const inserter = (tray: Tray) => (text: string) => {
    if (isCurrent(tray)) editing.edit((typist) => typist.paste(text));
  };

  const captureNotice = (outcome: CaptureOutcome): Notice => ({
    text: t(`capture.outcome.${outcome}`),
    ...(outcome === "likelySecret" && {
      action: { label: t("capture.saveAnyway"), run: saveAnyway },
    }),
  });

  const saveAnyway = action(async (tray) =>
    captureNotice(await tray.saveAnyway()),
  );

  const undo = (revert: (tray: Tray) => Promise<Result>) => ({
    label: t("clip.undo"),
    run: action(async (tray) => noticeOf(await revert(tray))),
  });

  const close = () => view.setState({ openHash: null });

  return {
    open: ({ hash }: SharedClip) => {
      panels.show("clips");
      view.setState({ openHash: hash });
    },
    close,
    saveAnyway,

    saveClipboard: action(async (tray) =>
      captureNotice(await tray.saveClipboard()),
    ),

    pasteCopied: action(async (tray) => {
      const outcome = await tray.pasteCopied(inserter(tray));
      return outcome && captureNotice(outcome);
    }),

    paste: action(async (tray, clip: SharedClip) => {
      const pasting = tray.paste(clip, inserter(tray));
      close();
      if (isSearching(view.getState())) panels.setQuery(null);
      const result = await pasting;
      return result === "inserted"
        ? null
        : { text: t(`tray.pasted.${result}`) };
    }),

    togglePin: action(async (tray, clip: SharedClip) => {
      close();
      const result = await tray.setPinned(clip, clip.pinnedAt === null);
      const isShown = tray
        .getState()
        .clips.some(({ hash }) => hash === clip.hash);
      if (result !== "done" || isShown) return noticeOf(result);
      return {
        text: t("tray.movedToOlder"),
        action: undo((current) => current.setPinned(clip, true)),
      };
    }),

    remove: action(async (tray, clip: SharedClip) => {
      close();
      return (
        noticeOf(await tray.remove(clip)) ?? {
          text: t("clip.deleted"),
          action: undo((current) => current.undoRemove(clip)),
        }
      );
    }),
  };
};
