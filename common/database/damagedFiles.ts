import { DATABASE_NAME, type DatabaseFolder } from "./driver";
import { viewOf, type ReadPage } from "./records";

const PREFIX = `${DATABASE_NAME}.unreadable-`;
/** The log goes first, or a new database could inherit it. */
const PARTS = ["-wal", "-shm", ""];

// Sizes and offsets in bytes, from https://www.sqlite.org/fileformat.html#the_write_ahead_log.
const LOG = { headerSize: 32, saltAt: 16 };
const FRAME = { headerSize: 24, commitAt: 4, saltAt: 8 };

/** Renames the closed database and its log, so that the next opening starts afresh. */
export const setAside = async (folder: DatabaseFolder) => {
  const names = await folder.list();
  const asideName = `${PREFIX}${Date.now()}`;
  for (const part of PARTS) {
    if (names.includes(DATABASE_NAME + part))
      await folder.rename(DATABASE_NAME + part, asideName + part);
  }
};

const listParts = async (folder: DatabaseFolder) =>
  (await folder.list()).filter((name) => name.startsWith(PREFIX));

/** The databases that were set aside, latest first. */
export const listDamaged = async (folder: DatabaseFolder) =>
  (await listParts(folder))
    .filter((name) => /\d$/.test(name))
    .sort()
    .reverse();

export const removeDamaged = async (folder: DatabaseFolder) => {
  for (const name of await listParts(folder)) await folder.remove(name);
};

/** Where the log holds the last committed version of each page. */
const indexLog = async (
  folder: DatabaseFolder,
  name: string,
  pageSize: number,
) => {
  const starts = new Map<number, number>();
  if (!(await folder.list()).includes(name)) return starts;

  const header = viewOf(await folder.readPart(name, 0, LOG.headerSize));
  const uncommitted: [page: number, start: number][] = [];
  for (let at = LOG.headerSize; ; at += FRAME.headerSize + pageSize) {
    const frame = viewOf(await folder.readPart(name, at, FRAME.headerSize));
    if (frame.byteLength < FRAME.headerSize) return starts;
    // Another salt marks a frame that is left over from before the last checkpoint.
    if (frame.getUint32(FRAME.saltAt) !== header.getUint32(LOG.saltAt))
      continue;

    uncommitted.push([frame.getUint32(0), at + FRAME.headerSize]);
    if (frame.getUint32(FRAME.commitAt) > 0)
      for (const entry of uncommitted.splice(0)) starts.set(...entry);
  }
};

/** The pages of a set-aside database, with its log laid over them. */
export const openPages = async (
  folder: DatabaseFolder,
  name: string,
  pageSize: number,
): Promise<ReadPage> => {
  const logName = `${name}-wal`;
  const logged = await indexLog(folder, logName, pageSize);
  const lastLogged = [...logged.keys()].reduce((a, b) => Math.max(a, b), 0);

  return async (number) => {
    const start = logged.get(number);
    const bytes = await (start === undefined
      ? folder.readPart(name, (number - 1) * pageSize, pageSize)
      : folder.readPart(logName, start, pageSize));
    if (bytes.length === 0 && number > lastLogged) return null;

    const page = new Uint8Array(pageSize);
    page.set(bytes);
    return page;
  };
};
