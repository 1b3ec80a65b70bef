import { touchedAt } from "@jackdaw/common/clips/changes";
import { MEBIBYTE } from "@jackdaw/common/clips/limits";
import type { Crypto } from "@jackdaw/common/system/ports";
import type { Change } from "../merge/change";
import type { CloudFiles } from "./cloudFiles";
import { dateFor, stampOf, type CloudFile } from "./fileNames";
import { decodeChanges, encodeChanges } from "./format";

/** Downloaded side by side. */
const FILES_AT_ONCE = 8;
/** A pull ends once it has this much. */
const PULL_BYTES = MEBIBYTE / 2;

/** The changes in one file. Its id is that file's name. */
export interface Batch {
  file: CloudFile;
  byteSize: number;
  changes: readonly Change[];
}

/** The ids of the batches already dealt with. A time would skip a file that arrives late. */
type PullToken = ReadonlySet<string>;

export interface CloudStore {
  /** The batch counts as newer than the files that it is to replace. */
  push: (
    changes: readonly Change[],
    replaced?: readonly CloudFile[],
  ) => Promise<Batch>;
  /** The next few batches, newest first, and the token to go on from, which is null at the end. */
  pull: (
    sinceToken: PullToken,
  ) => Promise<{ batches: Batch[]; nextToken: PullToken | null }>;
  delete: (id: string) => Promise<void>;
}

const changedAt = (change: Change) =>
  Math.max(touchedAt(change), change.pinUpdatedAt, change.nameUpdatedAt);

export const cloudStoreOn = (
  files: CloudFiles,
  crypto: Crypto,
  mayTry: (file: CloudFile) => boolean,
): CloudStore => {
  const readBatch = (file: CloudFile) =>
    files.read(file, async (bytes) => {
      const changes = await decodeChanges(bytes, crypto);
      return changes && { file, byteSize: bytes.length, changes };
    });

  return {
    push: async (changes, replaced = []) => {
      const stamps = [
        ...changes.map(changedAt),
        ...replaced.map((file) => stampOf(file) + 1),
      ];
      const writtenAt = dateFor(stamps.reduce((a, b) => Math.max(a, b)));
      const bytes = encodeChanges(changes);
      const file = await files.write("changes", bytes, { writtenAt });
      return { file, byteSize: bytes.length, changes };
    },

    pull: async (sinceToken) => {
      const unread = files
        .list("changes")
        .filter((file) => !sinceToken.has(file.name) && mayTry(file))
        .sort((a, b) => stampOf(b) - stampOf(a));
      const token = new Set(sinceToken);
      const batches: Batch[] = [];
      for (let bytes = 0; bytes < PULL_BYTES && unread.length > 0;) {
        const next = unread.splice(0, FILES_AT_ONCE);
        next.forEach(({ name }) => token.add(name));
        for (const batch of await Promise.all(next.map(readBatch))) {
          if (batch) batches.push(batch);
          bytes += batch?.byteSize ?? 0;
        }
      }
      return { batches, nextToken: unread.length > 0 ? token : null };
    },

    delete: files.remove,
  };
};
