import {
  copiedAgain,
  created,
  touchedAt,
  withPin,
} from "@jackdaw/common/clips/changes";
import { visibleClips } from "@jackdaw/common/clips/tier";
import {
  netEvents,
  pinnedAtAfter,
  type CaptureEvent,
  type InboxEvent,
} from "@jackdaw/common/handoff/events";
import {
  NEWEST_CLIPS,
  type SharedClip,
  type Snapshot,
} from "@jackdaw/common/handoff/snapshot";

const asClip = (clip: SharedClip) => ({
  ...created(clip.id, clip, clip.sourceDevice, clip.createdAt),
  ...clip,
});

const captured = (
  twin: SharedClip | undefined,
  { id, at, hash, kind, text, byteSize, preview }: CaptureEvent,
  deviceName: string,
): SharedClip => {
  const noFile = { fileName: null, mimeType: null, assetRef: null };
  const clip = twin
    ? copiedAgain(asClip(twin), deviceName, at)
    : created(id, { kind, text, byteSize, hash, ...noFile }, deviceName, at);
  return Object.assign(clip, { hash, preview, copiedAt: at });
};

/** As in the app, an event yields to whatever has happened to its clip since. */
const clipAfter = (
  clip: SharedClip | undefined,
  event: InboxEvent,
  { deviceName, takenThrough }: Snapshot,
): SharedClip | undefined => {
  const { at, hash } = event;
  if (event.type === "delete")
    return clip && at <= touchedAt(clip) ? clip : undefined;
  // The app has taken this one, and may have changed its clip since. Only a delete is held back.
  if (at <= takenThrough) return clip;
  if (event.type === "capture")
    return at > (clip?.createdAt ?? 0)
      ? captured(clip, event, deviceName)
      : clip;

  const target = clip ?? event.clip;
  if (!target || at <= target.pinUpdatedAt) return clip;
  const pinned = withPin(asClip(target), pinnedAtAfter(event), at);
  return { ...target, ...pinned, hash };
};

/** The snapshot that the app would publish after taking these events, in the tray's order. */
export const overlay = (
  snapshot: Snapshot,
  events: readonly InboxEvent[],
): Snapshot => {
  const byHash = new Map(snapshot.clips.map((clip) => [clip.hash, clip]));
  let latestStamp = Math.max(snapshot.latestStamp, snapshot.takenThrough);
  for (const event of netEvents(events)) {
    const clip = clipAfter(byHash.get(event.hash), event, snapshot);
    if (clip) byHash.set(event.hash, clip);
    else byHash.delete(event.hash);
    latestStamp = Math.max(latestStamp, event.at);
  }

  const clips = visibleClips(true, [...byHash.values()]);
  return { ...snapshot, clips, latestStamp };
};

/** The pins and the newest clips. Captures push others past the end. */
export const trayClips = ({ clips }: Snapshot) => {
  const pins = clips.filter(({ pinnedAt }) => pinnedAt !== null);
  return clips.slice(0, pins.length + NEWEST_CLIPS);
};
