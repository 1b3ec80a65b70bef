import type { CaptureOutcome } from "@jackdaw/common/capture/capture";
import { FREE_PINS } from "@jackdaw/common/clips/tier";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { t } from "@jackdaw/common/translations/translate";
import type { Shelf } from "../engine/clips/shelf";
import type { Editing } from "./editing";
import type { Panels } from "./panels";
import { isSearching, shelfOf, type Notice, type View } from "./view";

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
  const isCurrent = (shelf: Shelf) => shelfOf(view.getState()) === shelf;

  /** Nothing that ends after its session may show in the next one. */
  const action =
    <Args extends unknown[]>(
      run: (shelf: Shelf, ...args: Args) => Promise<Notice | null>,
    ) =>
    async (...args: Args) => {
      const shelf = shelfOf(view.getState());
      if (!shelf) return;
      const notice = await run(shelf, ...args);
      if (isCurrent(shelf)) view.setState({ notice });
    };

  const inserter = (shelf: Shelf) => (text: string) => {
    if (isCurrent(shelf)) editing.edit((typist) => typist.paste(text));
  };

  const captureNotice = (outcome: CaptureOutcome): Notice => ({
    text: t(`capture.outcome.${outcome}`),
    ...(outcome === "likelySecret" && {
      action: { label: t("capture.saveAnyway"), run: saveAnyway },
    }),
  });

  const saveAnyway = action(async (shelf) =>
    captureNotice(await shelf.saveAnyway()),
  );

  const undo = (revert: (shelf: Shelf) => Promise<Result>) => ({
    label: t("clip.undo"),
    run: action(async (shelf) => noticeOf(await revert(shelf))),
  });

  const close = () => view.setState({ openHash: null });

  return {
    open: ({ hash }: SharedClip) => {
      panels.show("clips");
      view.setState({ openHash: hash });
    },
    close,
    saveAnyway,

    saveClipboard: action(async (shelf) =>
      captureNotice(await shelf.saveClipboard()),
    ),

    pasteCopied: action(async (shelf) => {
      const outcome = await shelf.pasteCopied(inserter(shelf));
      return outcome && captureNotice(outcome);
    }),

    paste: action(async (shelf, clip: SharedClip) => {
      const pasting = shelf.paste(clip, inserter(shelf));
      close();
      if (isSearching(view.getState())) panels.setQuery(null);
      const result = await pasting;
      return result === "inserted"
        ? null
        : { text: t(`tray.pasted.${result}`) };
    }),

    togglePin: action(async (shelf, clip: SharedClip) => {
      close();
      const result = await shelf.setPinned(clip, clip.pinnedAt === null);
      const isShown = shelf
        .getState()
        .clips.some(({ hash }) => hash === clip.hash);
      if (result !== "done" || isShown) return noticeOf(result);
      return {
        text: t("tray.movedToOlder"),
        action: undo((current) => current.setPinned(clip, true)),
      };
    }),

    remove: action(async (shelf, clip: SharedClip) => {
      close();
      return (
        noticeOf(await shelf.remove(clip)) ?? {
          text: t("clip.deleted"),
          action: undo((current) => current.undoRemove(clip)),
        }
      );
    }),
  };
};
