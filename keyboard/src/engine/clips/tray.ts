import { createClipActions } from "@jackdaw/common/actions/clipActions";
import { createToasts } from "@jackdaw/common/actions/toasts";
import { assetOf } from "@jackdaw/common/clips/assets";
import { isLocked, visibleClips } from "@jackdaw/common/clips/tier";
import { inboxPrefix } from "@jackdaw/common/handoff/inbox";
import {
  thumbnailFile,
  type SharedClip,
  type Snapshot,
} from "@jackdaw/common/handoff/snapshot";
import { createStore } from "zustand/vanilla";
import { pageOf, slicesToPaste } from "./clipText";
import { createCopying, type Insert, type Offers } from "./copying";
import { namesWith, type FolderContents } from "./folderReader";
import type { GuardedHost } from "./guardedHost";
import { createInboxStore } from "./inboxStore";
import { createInboxWriter, type Queue } from "./inboxWriter";
import { createSyncWatch } from "./syncWatch";
import { createTraySearch, type Found } from "./traySearch";

/** As many as the strip of a tablet can show. */
const STRIP_CLIPS = 10;

export interface TrayState extends Offers {
  /** `unreadable`: the app must be opened. What the keyboard saved itself may still show. */
  status: "loading" | "ready" | "unreadable";
  isPro: boolean;
  /** What the tier shows, pins first. */
  clips: SharedClip[];
  /** The latest copies, pinned or not. */
  newest: SharedClip[];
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
  newest: [],
  hasOlder: false,
  found: null,
  syncNote: null,
  offersPaste: false,
  offersSaveAnyway: false,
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
  const clips = visibleClips(isPro, held);
  return {
    isPro,
    clips,
    newest: clips
      .filter((clip) => !isLocked(isPro, clip))
      .sort((a, b) => b.createdAt - a.createdAt)
      .slice(0, STRIP_CLIPS),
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
  const { handoff, faults } = host;
  const toasts = createToasts(host.clock);
  let isOpen = true;
  let query = "";
  let shown: Snapshot | undefined;

  const show = (change: Partial<TrayState>) => {
    if (isOpen) setState(change);
  };
  const orNull = async <Content>(reading: Promise<Content>) =>
    (await faults.watch("tray.read", reading)) ?? null;

  const traySearch = createTraySearch(host, (found) => show({ found }));
  const search = (text: string) => {
    query = text;
    traySearch.search(store.getState().clips, text);
  };

  const inbox = createInboxWriter(host, queues.inbox, (contents) => {
    const status = contents.isUnreadable ? "unreadable" : "ready";
    if (contents.current === shown && status === store.getState().status)
      return;
    shown = contents.current;
    show({ status, ...viewOf(contents) });
    if (query) search(query);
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

    await insert(slicesToPaste(handoff, clip));
    return "inserted";
  };

  const tray = {
    ...store,
    ...copying,
    ...createClipActions(
      createInboxStore(inbox, faults),
      toasts,
      ({ hash }: SharedClip) => hash,
    ),
    toasts,
    canSave,
    refresh: () => load().then(copying.updateOffers),
    search,
    excerpt: traySearch.excerptOf,
    pageOf: (clip: SharedClip, number: number) =>
      orNull(pageOf(handoff, clip, number)),
    thumbnailOf: ({ hash }: SharedClip) =>
      orNull(thumbnailFile(hash).read(handoff)),
    paste: async (clip: SharedClip, insert: Insert) =>
      (await faults.watch("tray.paste", paste(clip, insert))) ?? "failed",
  };

  const close = () => {
    end();
    search("");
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
