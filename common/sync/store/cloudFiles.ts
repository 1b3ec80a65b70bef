import { nextStamp } from "@jackdaw/common/clips/changes";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Faults } from "@jackdaw/common/system/faultLog";
import type { Crypto, Folder } from "@jackdaw/common/system/ports";
import { CloudError } from "../cloudPlace";
import {
  byAge,
  nameFile,
  parseFileName,
  type CloudFile,
  type FileKind,
} from "./fileNames";
import type { SkipList } from "./skipList";

/** Jackdaw's files in a cloud folder for the length of one cycle: listed once, then kept up with our own writes. */
export interface CloudFiles {
  list: (kind?: FileKind) => CloudFile[];
  has: (name: string) => boolean;
  /** Skips the file and gives null, unless it is there, matches its checksum and can be decoded. */
  read: <Content>(
    file: CloudFile,
    decode: (bytes: Uint8Array) => Content | null | Promise<Content | null>,
  ) => Promise<Content | null>;
  /** Works out any part of the name that is not given. */
  write: (
    kind: FileKind,
    bytes: Uint8Array,
    parts?: Partial<Pick<CloudFile, "writer" | "writtenAt" | "checksum">>,
  ) => Promise<CloudFile>;
  remove: (name: string) => Promise<void>;
}

interface FilesContext {
  writer: string;
  skipped: SkipList;
  clock: Clock;
  crypto: Crypto;
  faults: Faults;
  beforeWrite: (file: CloudFile) => Promise<void>;
}

export const openCloudFiles = async (
  folder: Folder,
  { writer, skipped, clock, crypto, faults, beforeWrite }: FilesContext,
): Promise<CloudFiles> => {
  const listed = (await folder.list()).flatMap(
    (name) => parseFileName(name) ?? [],
  );
  const files = new Map(listed.sort(byAge).map((file) => [file.name, file]));
  const list = (kind?: FileKind) =>
    [...files.values()].filter((file) => !kind || file.kind === kind);

  /** Trouble with one file, such as one that is still downloading, must not hold up the rest. */
  const nullUnlessCloudError = (error: unknown) => {
    if (error instanceof CloudError) throw error;
    faults.record("sync.read");
    return null;
  };

  return {
    list,
    has: (name) => files.has(name),
    read: async (file, decode) => {
      const bytes = await folder.read(file.name).catch(nullUnlessCloudError);
      const isWhole = bytes && (await crypto.sha256(bytes)) === file.checksum;
      const content = isWhole ? await decode(bytes) : null;
      if (content !== null) skipped.remove(file);
      else if (bytes) skipped.add(file, isWhole ? "unusable" : "torn");
      else skipped.add(file, "absent");
      return content;
    },
    write: async (kind, bytes, parts) => {
      const last = list(kind)
        .filter((file) => file.writer === writer)
        .at(-1);
      const file = nameFile({
        kind,
        writer: parts?.writer ?? writer,
        writtenAt:
          parts?.writtenAt ?? nextStamp(clock.now(), last?.writtenAt ?? 0),
        checksum: parts?.checksum ?? (await crypto.sha256(bytes)),
      });
      await beforeWrite(file);
      await folder.write(file.name, bytes);
      files.set(file.name, file);
      // A second try at the same changes has the same name.
      skipped.remove(file);
      return file;
    },
    remove: async (name) => {
      await folder.remove(name);
      files.delete(name);
    },
  };
};
