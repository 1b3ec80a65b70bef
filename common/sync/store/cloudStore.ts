import { nextStamp } from "@jackdaw/common/clips/changes";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Faults } from "@jackdaw/common/system/faultLog";
import type { Crypto, Folder } from "@jackdaw/common/system/ports";
import { CloudError } from "../cloudPlace";
import type { Change } from "../merge";
import {
  byAge,
  nameFile,
  parseFileName,
  type CloudFile,
  type FileKind,
} from "./fileNames";
import { decodeChanges, encodeChanges } from "./format";
import type { SkipList } from "./skipList";

/** Downloaded side by side and committed together. In a long history, each commit rewrites most of an index. */
const FILES_PER_PULL = 16;

/** The changes in one file. Its id is that file's name. */
export interface Batch {
  file: CloudFile;
  byteSize: number;
  changes: readonly Change[];
}

/** The ids of the batches already dealt with. A time would skip a file that arrives late. */
type PullToken = ReadonlySet<string>;

/** The user's cloud for the length of one cycle: listed once, then kept up with our own writes. */
export interface CloudStore {
  push: (changes: readonly Change[]) => Promise<Batch>;
  /** The next few batches, oldest first, and the token to go on from, which is null at the end. */
  pull: (
    sinceToken: PullToken,
  ) => Promise<{ batches: Batch[]; nextToken: PullToken | null }>;
  delete: (id: string) => Promise<void>;

  /** Oldest first. */
  list: (kind?: FileKind) => CloudFile[];
  has: (id: string) => boolean;
  isOwn: (file: CloudFile) => boolean;
  /** Skips the file and gives null, unless it is there, matches its checksum and can be decoded. */
  read: <Content>(
    file: CloudFile,
    decode: (bytes: Uint8Array) => Content | null | Promise<Content | null>,
  ) => Promise<Content | null>;
  readBatch: (file: CloudFile) => Promise<Batch | null>;
  /** An asset brings its checksum along. */
  write: (
    kind: FileKind,
    bytes: Uint8Array,
    checksum?: string,
  ) => Promise<CloudFile>;
  skipped: SkipList;
}

interface StoreContext {
  writer: string;
  skipped: SkipList;
  clock: Clock;
  crypto: Crypto;
  faults: Faults;
}

export const openCloudStore = async (
  folder: Folder,
  { writer, skipped, clock, crypto, faults }: StoreContext,
): Promise<CloudStore> => {
  const listed = (await folder.list()).flatMap(
    (name) => parseFileName(name) ?? [],
  );
  const files = new Map(listed.sort(byAge).map((file) => [file.name, file]));
  const isOwn = (file: CloudFile) => file.writer === writer;
  const list = (kind?: FileKind) =>
    [...files.values()].filter((file) => !kind || file.kind === kind);

  /** Trouble with one file, such as one that is still downloading, must not hold up the rest. */
  const nullUnlessCloudError = (error: unknown) => {
    if (error instanceof CloudError) throw error;
    faults.record("sync.read");
    return null;
  };

  const read: CloudStore["read"] = async (file, decode) => {
    const bytes = await folder.read(file.name).catch(nullUnlessCloudError);
    const isWhole = bytes && (await crypto.sha256(bytes)) === file.checksum;
    const content = isWhole ? await decode(bytes) : null;
    if (content === null)
      skipped.add(file, bytes && !isWhole ? "torn" : "unusable");
    else skipped.remove(file);
    return content;
  };

  const write: CloudStore["write"] = async (kind, bytes, checksum) => {
    const lastWrittenAt = list().filter(isOwn).at(-1)?.writtenAt ?? 0;
    const file = nameFile({
      kind,
      writer,
      writtenAt: nextStamp(clock.now(), lastWrittenAt),
      checksum: checksum ?? (await crypto.sha256(bytes)),
    });
    await folder.write(file.name, bytes);
    files.set(file.name, file);
    return file;
  };

  const readBatch = (file: CloudFile) =>
    read(file, async (bytes) => {
      const changes = await decodeChanges(bytes, crypto, clock.now());
      return changes && { file, byteSize: bytes.length, changes };
    });

  return {
    push: async (changes) => {
      const bytes = encodeChanges(changes);
      const file = await write("changes", bytes);
      return { file, byteSize: bytes.length, changes };
    },
    pull: async (sinceToken) => {
      const unread = list("changes").filter(
        (file) => !sinceToken.has(file.name) && skipped.mayTry(file),
      );
      const page = unread.slice(0, FILES_PER_PULL);
      const token = new Set([...sinceToken, ...page.map(({ name }) => name)]);
      const batches = await Promise.all(page.map(readBatch));
      return {
        batches: batches.filter((batch) => batch !== null),
        nextToken: unread.length > page.length ? token : null,
      };
    },
    delete: async (id) => {
      await folder.remove(id);
      files.delete(id);
    },
    list,
    has: (id) => files.has(id),
    isOwn,
    read,
    readBatch,
    write,
    skipped,
  };
};
