import { eq, sql, sum } from "drizzle-orm";
import * as z from "zod/mini";
import { erasedAt } from "../clips/changes";
import type { StoredClip } from "../clips/clip";
import { assetContent, textContent } from "../clips/content";
import { MAX_TEXT_BYTES, MEBIBYTE } from "../clips/limits";
import { removalsSchema, textIdSchema } from "../clips/schemas";
import type { Queries, Transaction } from "../database/connection";
import { listDamaged, openPages } from "../database/damagedFiles";
import { pragma, type Database } from "../database/database";
import { forEachRow } from "../database/records";
import { parseJson } from "../system/json";
import type { Crypto } from "../system/ports";
import type { LibraryContext, LibraryEvents } from "./context";
import { createClipEditor, type ClipEditor } from "./editor";
import type { PurgeRecord } from "./erasure";
import { LAST_RANKED_TIME, type LocalTimes } from "./rows";
import { salvages } from "./tables";

/** JSON spells a control character in six bytes. */
const MAX_ROW_BYTES = 7 * MAX_TEXT_BYTES;
/** About what a row takes besides its text. */
const ROW_BYTES = 500;

interface SalvageContext extends LibraryContext {
  purgeRecord: PurgeRecord;
}

const stamp = z.int().check(z.lte(LAST_RANKED_TIME));
const optionalText = z.nullable(z.string());

const rowSchema = z.object({
  id: z.string().check(z.regex(/^[\w-]+$/)),
  file_name: optionalText,
  mime_type: optionalText,
  byte_size: z.int(),
  asset_ref: optionalText,
  hash: optionalText,
  source_device: z.string(),
  created_at: stamp,
  updated_at: stamp,
  deleted_at: z.nullable(stamp),
  pinned_at: z.nullable(stamp),
  pin_updated_at: stamp,
  copied_at: stamp,
  expires_at: z.nullable(z.int()),
  held_until: z.nullable(z.int()),
  text: optionalText,
  name: z._default(optionalText, null),
  name_updated_at: z._default(stamp, 0),
  text_id: z.catch(z.nullable(textIdSchema), null),
  removals: z.catch(optionalText, null),
});

const contentOf = (row: z.infer<typeof rowSchema>, crypto: Crypto) => {
  if (row.hash === null && row.deleted_at !== null)
    return erasedAt(row.updated_at);
  if (row.asset_ref === null)
    return textContent(parseJson(z.string(), row.text) ?? "", crypto);

  const asset = {
    fileName: row.file_name,
    mimeType: row.mime_type ?? "",
    byteSize: row.byte_size,
    assetRef: row.asset_ref,
  };
  return assetContent(asset, crypto);
};

/** Null for a row of another table, and for a clip whose content no longer has its hash. */
const clipOf = async (
  fields: object,
  crypto: Crypto,
): Promise<(StoredClip & LocalTimes) | null> => {
  const { data: row } = rowSchema.safeParse(fields);
  if (!row) return null;

  const clip: StoredClip & LocalTimes = {
    id: row.id,
    sourceDevice: row.source_device,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    pinnedAt: row.pinned_at,
    pinUpdatedAt: row.pin_updated_at,
    copiedAt: row.copied_at,
    expiresAt: row.expires_at,
    heldUntil: row.held_until,
    name: row.name,
    nameUpdatedAt: row.name_updated_at,
    textId: row.text_id ?? String(row.updated_at),
    removals: parseJson(removalsSchema, row.removals) ?? [],
    // What sync knew of the cloud is gone, so it compares every clip anew.
    syncState: "pending",
    ...(await contentOf(row, crypto)),
  };
  return clip.hash === row.hash ? clip : null;
};

/** Returns how many clips came back. */
const salvageFile = async (
  db: Queries,
  name: string,
  { addMissing }: ClipEditor,
  { databaseFolder, crypto, purgeRecord }: SalvageContext,
) => {
  // Migrations only append to the table, so a shorter row has the first of these columns.
  const columns = (
    await db.values<[string]>(sql`SELECT name FROM pragma_table_info('clips')`)
  ).flat();
  const pageSize = await pragma(db, "page_size");
  const pages = await openPages(databaseFolder, name, pageSize);

  // Release 1.0 set files aside unread, so a clip may have come back by sync and been deleted long ago.
  const addUnlessPurged = async (clips: StoredClip[]) => {
    const ids = clips.map(({ id }) => id);
    const purged = (await purgeRecord.find(db, ids)).map(({ id }) => id);
    return addMissing(clips.filter(({ id }) => !purged.includes(id)));
  };

  const batch: StoredClip[] = [];
  let [batchBytes, count] = [0, 0];
  await forEachRow(pages, MAX_ROW_BYTES, async (values) => {
    if (values.length <= columns.indexOf("text")) return;
    const fields = columns.map((column, at) => [column, values[at]] as const);
    const clip = await clipOf(Object.fromEntries(fields), crypto);
    if (!clip) return;

    batch.push(clip);
    batchBytes += ROW_BYTES + (clip.text?.length ?? 0);
    if (batchBytes < MEBIBYTE) return;
    batchBytes = 0;
    count += await addUnlessPurged(batch.splice(0));
  });
  return count + (await addUnlessPurged(batch));
};

const untoldCount = async (db: Queries) => {
  const [row] = await db
    .select({ total: sum(salvages.clipCount).mapWith(Number) })
    .from(salvages)
    .where(eq(salvages.isTold, false));
  return row?.total ?? null;
};

/** Takes over the readable clips of each set-aside database, once. Triggers rebuild all the rest. */
export const salvage = async (
  db: Transaction,
  context: SalvageContext,
  events: LibraryEvents,
) => {
  const editor = createClipEditor(db, context, events);
  for (const name of await listDamaged(context.databaseFolder)) {
    if ((await db.$count(salvages, eq(salvages.name, name))) > 0) continue;

    const clipCount = await salvageFile(db, name, editor, context);
    await db.insert(salvages).values({ name, clipCount });
    context.faults.record("database.damaged");
    db.afterCommit(events.clips.emit);
  }
  const untold = await untoldCount(db);
  db.afterCommit(() => events.salvaged.setState(untold));
};

/** How many clips came back from damage that the user has yet to hear of. Null if there was none. */
export const salvageNoticeOf = (
  database: Database,
  { faults }: LibraryContext,
  { salvaged }: LibraryEvents,
) => {
  const { setState, ...notice } = salvaged;
  const dismiss = () => {
    setState(null);
    const noting = database.write((db) =>
      db.update(salvages).set({ isTold: true }),
    );
    void faults.watch("database.upkeep", noting);
  };
  return { ...notice, dismiss };
};
