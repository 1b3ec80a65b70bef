import type { SqlValue } from "./driver";

// Reads rows straight from a database's pages, as https://www.sqlite.org/fileformat.html lays them
// out. SQL cannot reach the rows below a damaged page, and no driver has SQLite's recovery extension.

/** Pages count from 1. Null past the end. */
export type ReadPage = (number: number) => Promise<Uint8Array | null>;

const TABLE_LEAF = { type: 0x0d, cellCountAt: 3, cellsAt: 8 };
/** An overflow page starts with the number of the next. */
const LINK_SIZE = 4;
/** In bytes, by serial type. From 12 on, even types are blobs and odd ones text. */
const FIXED_SIZES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0, 0, 0];
const CONSTANT_ONE = 9;

export const viewOf = ({ buffer, byteOffset, length }: Uint8Array) =>
  new DataView(buffer, byteOffset, length);

const readVarint = (bytes: Uint8Array, start: number) => {
  let value = 0;
  for (let at = start; ; at += 1) {
    const byte = bytes[at] ?? 0;
    value = value * 0x80 + (byte & 0x7f);
    if (byte < 0x80) return { value, end: at + 1 };
  }
};

/** Jackdaw's own tables hold only text and whole numbers from zero up. */
const decodeValue = (type: number, bytes: Uint8Array): SqlValue => {
  if (type === 0) return null;
  if (type === CONSTANT_ONE) return 1;
  if (type < FIXED_SIZES.length)
    return bytes.reduce((value, byte) => value * 0x100 + byte, 0);
  return type % 2 === 1 ? new TextDecoder().decode(bytes) : null;
};

const decodeRecord = (record: Uint8Array) => {
  const header = readVarint(record, 0);
  const values: SqlValue[] = [];
  let at = header.value;
  for (let next = header.end; next < header.value && at <= record.length;) {
    const { value: type, end } = readVarint(record, next);
    const size = FIXED_SIZES[type] ?? Math.floor((type - 12) / 2);
    values.push(decodeValue(type, record.subarray(at, at + size)));
    at += size;
    next = end;
  }
  return values;
};

/** How much of a record stands on its leaf. The rest is in a chain of overflow pages. */
const sizeOnLeaf = (size: number, pageSize: number) => {
  const most = pageSize - 35;
  if (size <= most) return size;

  const least = Math.floor(((pageSize - 12) * 32) / 255) - 23;
  const filling = least + ((size - least) % (pageSize - LINK_SIZE));
  return filling <= most ? filling : least;
};

const readRecord = async (
  leaf: Uint8Array,
  cellAt: number,
  readPage: ReadPage,
  maxSize: number,
) => {
  const size = readVarint(leaf, cellAt);
  const rowId = readVarint(leaf, size.end);
  if (size.value > maxSize) return null;

  const record = new Uint8Array(size.value);
  let filled = sizeOnLeaf(size.value, leaf.length);
  record.set(leaf.subarray(rowId.end, rowId.end + filled));
  let link = leaf.subarray(rowId.end + filled);
  while (filled < size.value) {
    const number = link.length < LINK_SIZE ? 0 : viewOf(link).getUint32(0);
    const page = number > 0 ? await readPage(number) : null;
    if (!page) return null;

    const part = page.subarray(LINK_SIZE, LINK_SIZE + size.value - filled);
    record.set(part, filled);
    filled += part.length;
    link = page;
  }
  return record;
};

/** Visits the rows of every table. A damaged page can give wrong values, so each row needs checking. */
export const forEachRow = async (
  readPage: ReadPage,
  maxSize: number,
  visit: (values: SqlValue[]) => Promise<void>,
) => {
  for (let number = 1; ; number += 1) {
    const page = await readPage(number);
    if (!page) return;
    if (page[0] !== TABLE_LEAF.type) continue;

    const view = viewOf(page);
    const end = TABLE_LEAF.cellsAt + 2 * view.getUint16(TABLE_LEAF.cellCountAt);
    for (
      let at = TABLE_LEAF.cellsAt;
      at < Math.min(end, page.length);
      at += 2
    ) {
      const cellAt = view.getUint16(at);
      const record = await readRecord(page, cellAt, readPage, maxSize);
      if (record) await visit(decodeRecord(record));
    }
  }
};
