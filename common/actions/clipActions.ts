import type { Outcome } from "../clips/changes";
import type { ClipSummary } from "../clips/clip";
import { shortTitleOf } from "../clips/preview";
import type { PinsBefore } from "../clips/tier";
import { t } from "../translations/translate";
import type { Toasts } from "./toasts";

/** Where changes go: the history, or the keyboard's inbox. */
export interface ClipStore {
  pin: (id: string) => Promise<Outcome>;
  unpin: (id: string) => Promise<PinsBefore & { isNowHidden: boolean }>;
  restorePin: (
    pin: PinsBefore & { id: string; pinnedAt: number },
  ) => Promise<Outcome>;
  remove: (ids: string[]) => Promise<PinsBefore>;
  restore: (clips: PinsBefore & { ids: string[] }) => Promise<Outcome>;
  /** Starts anew the time in which deleted clips can be restored. */
  prolongUndo: () => Promise<unknown>;
}

type Target = Pick<ClipSummary, "id" | "kind" | "preview" | "pinnedAt">;

const KINDS = ["deleted", "unpinned", "movedToOlder"] as const;

interface Change {
  kind: (typeof KINDS)[number];
  clips: readonly Target[];
  takeBack: () => Promise<Outcome>;
}

const describe = (changes: Change[]) =>
  KINDS.flatMap((kind) => {
    const clips = changes.flatMap((it) => (it.kind === kind ? it.clips : []));
    const count = new Set(clips.map(({ id }) => id)).size;
    return clips[0]
      ? t(`clip.done.${kind}`, { count, name: shortTitleOf(clips[0]) })
      : [];
  }).join(" · ");

/** Pin, unpin, delete and Undo, with what each tells the user. None rejects. */
export const createClipActions = <Item extends Target>(
  store: ClipStore,
  toasts: Toasts,
  idOf = (clip: Item) => clip.id,
) => {
  /** What Undo takes back, latest first. Each change joins those that are still on offer. */
  let changes: Change[] = [];
  toasts.subscribe(({ undo }) => {
    if (!undo) changes = [];
  });

  const action =
    <Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) =>
    async (...args: Args) => {
      toasts.dismissNews();
      await work(...args).catch(() => toasts.showFailure());
    };

  const undo = action(async () => {
    const undone = changes;
    toasts.setUndo(null);
    for (const { takeBack } of undone) {
      const outcome = await takeBack();
      if (outcome !== "done") toasts.show(t(`clip.notUndone.${outcome}`));
    }
  });

  const offerUndo = async (offered: Change[]) => {
    const button = { label: t("clip.undo"), onPress: undo };
    const hasDeleted = offered.some(({ kind }) => kind === "deleted");
    const gist = t(hasDeleted ? "clip.gist.deleted" : "clip.gist.unpinned");
    changes = offered;
    toasts.setUndo(
      offered[0] ? { message: describe(offered), gist, action: button } : null,
    );
    await store.prolongUndo();
  };

  const pin = async (clip: Item, onPinLimit: () => void) => {
    const outcome = await store.pin(idOf(clip));
    if (outcome === "pinLimit") {
      onPinLimit();
      return;
    }

    toasts.show(t(outcome === "done" ? "clip.done.pinned" : "clip.gone"));
    const others = changes.filter(
      ({ kind, clips }) => kind === "deleted" || clips[0]?.id !== clip.id,
    );
    if (others.length < changes.length) await offerUndo(others);
  };

  const unpin = async (clip: Item, pinnedAt: number) => {
    const id = idOf(clip);
    const { isNowHidden, pinCount } = await store.unpin(id);
    const kind = isNowHidden ? "movedToOlder" : "unpinned";
    const takeBack = () => store.restorePin({ id, pinnedAt, pinCount });
    await offerUndo([{ kind, clips: [clip], takeBack }, ...changes]);
  };

  return {
    togglePin: action((clip: Item, onPinLimit: () => void) =>
      clip.pinnedAt === null
        ? pin(clip, onPinLimit)
        : unpin(clip, clip.pinnedAt),
    ),
    remove: action(async (clips: readonly Item[]) => {
      const ids = clips.map(idOf);
      const { pinCount } = await store.remove(ids);
      const takeBack = () => store.restore({ ids, pinCount });
      await offerUndo([{ kind: "deleted", clips, takeBack }, ...changes]);
    }),
    undo,
  };
};
