import { createClipActions } from "@jackdaw/common/actions/clipActions";
import { createToasts } from "@jackdaw/common/actions/toasts";
import { assetOf } from "@jackdaw/common/clips/assets";
import { isLocked, visibleClips } from "@jackdaw/common/clips/tier";
import { inboxPrefix } from "@jackdaw/common/handoff/inbox";
import {
  thumbnailFile,
  type SharedClip,
} from "@jackdaw/common/handoff/snapshot";
import type { Queue } from "@jackdaw/common/system/tasks";
import { createStore } from "zustand/vanilla";
import { createTraySearch, type Found } from "../search/traySearch";
import { pageOf, slicesToPaste } from "./clipText";
import { createCopying, type Insert, type Offers } from "./copying";
import {
  deletedHashesIn,
  eventsIn,
  namesWith,
  readBeyondTray,
  type FolderContents,
} from "./folderReader";
import type { GuardedHost } from "./guardedHost";
import { createInboxStore } from "./inboxStore";
import { createInboxWriter } from "./inboxWriter";
import { trayClips } from "./overlay";
import { createSyncWatch } from "./syncWatch";

export interface TrayState extends Offers {
  /** `unreadable`: the app must be opened. What the keyboard saved itself may still show. */
  status: "loading" | "ready" | "unreadable";
  isPro: boolean;
  /** What the tier shows, pins first. */
  clips: SharedClip[];
  /** There are more clips than the keyboard shows. */
  hasOlder: boolean;
  found: Found | null;
  /** How far sync is behind, once that is worth saying. */
  syncNote: string | null;
}

const EMPTY: TrayState = {
  status: "loading",
  isPro: false,
  clips: [],
  hasOlder: false,
  found: null,
  syncNote: null,
  hasUnsavedCopy: false,
  offersPaste: false,
  hasNewCopy: false,
  notSaved: null,
};

interface TrayContext {
  host: GuardedHost;
  canSave: boolean;
  autoCaptures: boolean;
  /** Shared with earlier trays, whose last work may still be under way. */
  queues: Record<"inbox" | "clipboard", Queue>;
}

export type Tray = ReturnType<typeof openTray>["tray"];

const viewOf = (contents: FolderContents) => {
  const { isPro, clips: held, hasOlder } = contents.current;
  const clips = visibleClips(isPro, trayClips(contents.current));
  return {
    isPro,
    clips,
    hasOlder:
      hasOlder ||
      clips.length < held.length ||
      namesWith(inboxPrefix.older, contents).length > 0,
  };
};

/** The clips, and all that can be done with them, for one opening of the gate. No call rejects. */
export const openTray = ({
  host,
  canSave,
  autoCaptures,
  queues,
}: TrayContext) => {
  const { setState, ...store } = createStore<TrayState>(() => EMPTY);
  const { handoff, archive, faults } = host;
  const toasts = createToasts(host.clock);
  let isOpen = true;
  let shown: FolderContents | undefined;

  const show = (change: Partial<TrayState>) => {
    if (isOpen) setState(change);
  };
  const orNull = async <Content>(reading: Promise<Content>) =>
    (await faults.watch("tray.read", reading)) ?? null;

  const traySearch = createTraySearch(host, (found) => show({ found }));

  const inbox = createInboxWriter(host, queues.inbox, (contents) => {
    const status = contents.isUnreadable ? "unreadable" : "ready";
    if (
      contents.current === shown?.current &&
      status === store.getState().status
    )
      return;
    shown = contents;
    const view = viewOf(contents);
    show({ status, ...view });
    traySearch.setScope({
      clips: view.clips,
      deletedHashes: deletedHashesIn(eventsIn(contents.recent)),
      readRest:
        view.isPro && view.hasOlder
          ? () => readBeyondTray(host, contents)
          : undefined,
    });
  });
  const checkSync = createSyncWatch(host);
  const load = async () => {
    const loading = inbox.refresh().then(() => true);
    if (!(await faults.watch("tray.read", loading)))
      show({ status: "unreadable" });
    else show({ syncNote: await orNull(checkSync()) });
  };

  const { begin, captureNew, end, pasteAsset, ...copying } = createCopying({
    host,
    canSave,
    inTurn: queues.clipboard,
    saveText: inbox.saveText,
    show,
  });

  const paste = async (clip: SharedClip, insert: Insert) => {
    if (isLocked(store.getState().isPro, clip)) return "locked";
    const asset = assetOf(clip);
    if (asset) return pasteAsset(asset);

    await insert(slicesToPaste(host, clip));
    return "inserted";
  };

  const tray = {
    ...store,
    ...copying,
    ...createClipActions(
      createInboxStore(
        inbox,
        faults,
        () => store.getState().found?.clips ?? [],
      ),
      toasts,
      ({ hash }: SharedClip) => hash,
    ),
    toasts,
    canSave,
    refresh: () =>
      load().then(traySearch.followArchive).then(copying.updateOffers),
    search: traySearch.search,
    findMore: traySearch.findMore,
    pageOf: (clip: SharedClip, number: number) =>
      orNull(pageOf(host, clip, number)),
    thumbnailOf: async ({ hash }: SharedClip) =>
      (await orNull(thumbnailFile(hash).read(archive))) ??
      // Where version 1 kept it.
      orNull(thumbnailFile(hash).read(handoff)),
    paste: async (clip: SharedClip, insert: Insert) =>
      (await faults.watch("tray.paste", paste(clip, insert))) ?? "failed",
  };

  const close = () => {
    end();
    traySearch.search(null);
    show(EMPTY);
    isOpen = false;
    toasts.clear();
    inbox.settle();
  };

  void load();
  inbox.settle();
  void begin(autoCaptures);
  return { tray, close, captureNew };
};
