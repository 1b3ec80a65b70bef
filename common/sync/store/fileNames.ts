import { compareText } from "../merge/change";

/** The `store` file marks a folder as one that has been synced, so that a wipe or a swap shows. */
export type FileKind = "store" | "changes" | "asset" | "note";

/** A file never changes once written, and its name says all that is needed to decide on reading it. */
export interface CloudFile {
  name: string;
  kind: FileKind;
  /** Random, and new at each launch, so that a copy of a device never passes for it. */
  writer: string;
  /** Orders the files. For a change file, see `dateFor`. */
  writtenAt: number;
  /** SHA-256 of the content. */
  checksum: string;
}

// File sync tools mark their copies anywhere: "Copy of …", "… (1).json" or "….json.conflict1".
const NAME =
  /^[^/\\\p{Cc}]{0,100}jackdaw-(store|changes|asset|note)-([\da-f]{12})-(\d{1,15})-([\da-f]{64})[^/\\\p{Cc}]*$/u;

/** Null for a file that is not ours, such as the user's own in a chosen folder. */
export const parseFileName = (name: string): CloudFile | null => {
  const [, kind, writer, writtenAt, checksum] = NAME.exec(name) ?? [];
  if (!writer || !checksum) return null;
  return {
    name,
    kind: kind as FileKind,
    writer,
    writtenAt: Number(writtenAt),
    checksum,
  };
};

export const nameFile = (file: Omit<CloudFile, "name">): CloudFile => {
  const { kind, writer, writtenAt, checksum } = file;
  const extension = kind === "asset" ? "bin" : "json";
  return {
    ...file,
    name: `jackdaw-${kind}-${writer}-${writtenAt}-${checksum}.${extension}`,
  };
};

/** Release 1.0 rewrites files that look 30 days old, without the fields that are new to it. */
const NEVER_OLD = 10 ** 14;

/** A change file is dated by its latest change, so that a first upload too is read newest first. */
export const dateFor = (stamp: number) => NEVER_OLD + stamp;
export const stampOf = ({ writtenAt }: CloudFile) => writtenAt % NEVER_OLD;

export const isMarkedCopy = (file: CloudFile) =>
  file.name !== nameFile(file).name;

/** Oldest first, alike on every device. A file counts as newer than its marked copies. */
export const byAge = (a: CloudFile, b: CloudFile) =>
  a.writtenAt - b.writtenAt ||
  b.name.length - a.name.length ||
  compareText(a.name, b.name);
