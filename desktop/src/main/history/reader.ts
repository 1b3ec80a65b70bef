import { openDatabase } from "@jackdaw/common/database/database";
import { createListing } from "@jackdaw/common/history/listing";
import { isLive, selectClips } from "@jackdaw/common/history/rows";
import { clips } from "@jackdaw/common/history/tables";
import type { Requests } from "@jackdaw/desktop/src/contracts/messages";
import { and, eq } from "drizzle-orm";
import { betterSqliteFile } from "../storage/betterSqlite";

/** A second connection, which only reads, and so never waits for the thread that writes. */
export const openReader = async (path: string, isPro: () => boolean) => {
  const database = await openDatabase(betterSqliteFile(path));

  const list: Requests["list"] = ({ search, limit }) =>
    database.read(async (db) => {
      const listing = createListing(db, isPro(), { search });
      const page = await listing.page({ limit });
      return {
        rows: page.clips,
        hasMore: page.next !== null,
        counts: await listing.count(),
      };
    });

  const get = async (id: string) => {
    const [clip] = await database.read((db) =>
      selectClips(db, and(eq(clips.id, id), isLive)),
    );
    return clip;
  };

  return { list, get, close: database.close };
};
