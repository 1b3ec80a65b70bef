import { join } from "node:path";
import { textContent } from "@jackdaw/common/clips/content";
import migrations from "@jackdaw/common/database/migrations/statements.json";
import { connectBetterSqlite } from "@jackdaw/desktop/src/main/storage/betterSqlite";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { scratchFolder } from "../../support/scratch";
import { plant } from "./devices";

// A stand-in for a device on release 1.0. It merges no twins.

const knownFields = (entry) => {
  const { id, type, text, sourceDevice } = entry;
  const { createdAt, updatedAt, pinnedAt, pinUpdatedAt } = entry;
  expect(id).toMatch(/^[\w-]{1,64}$/);
  const times = { createdAt, updatedAt, pinnedAt, pinUpdatedAt };
  return { id, type, text, sourceDevice, ...times };
};

const latestWins = (own, other) => {
  const isNewer =
    (other.updatedAt - own.updatedAt || Number(other.type === "text")) > 0;
  const { pinnedAt, pinUpdatedAt } =
    other.pinUpdatedAt > own.pinUpdatedAt ? other : own;
  const createdAt = Math.max(own.createdAt, other.createdAt);
  return { ...(isNewer ? other : own), pinnedAt, pinUpdatedAt, createdAt };
};

export const openLastRelease = (cloud, clock) => {
  const clips = new Map();
  const unsent = new Set();
  const read = new Map();
  const live = () => [...clips.values()].filter(({ text }) => text);

  const change = (text, fields) => {
    const clip = live().find((other) => other.text === text);
    clips.set(clip.id, { ...clip, ...fields(clock.now()) });
    unsent.add(clip.id);
  };
  const erase = (text) =>
    change(text, (at) => ({
      type: "tombstone",
      text: undefined,
      updatedAt: at,
    }));

  const pull = () => {
    for (const name of cloud.names("changes")) {
      if (read.has(name)) continue;
      const { changes } = JSON.parse(Buffer.from(cloud.files.get(name)));
      read.set(name, changes);
      for (const entry of changes.map(knownFields))
        clips.set(entry.id, latestWins(clips.get(entry.id) ?? entry, entry));
    }
  };

  const sync = async () => {
    pull();
    const changes = [...unsent].map((id) => clips.get(id));
    unsent.clear();
    if (changes.length > 0)
      await plant(cloud, JSON.stringify({ format: 1, changes }));
    pull();
  };

  /** Returns the folder of its database, which is of version 5. */
  const store = async () => {
    const folder = scratchFolder();
    const { query, close } = await connectBetterSqlite(
      join(folder, "clips.db"),
    );
    for (const statement of migrations.slice(0, 5).flat())
      await query(statement, []);
    await query("PRAGMA user_version = 5", []);
    const insert = (table, row) =>
      query(
        `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map(() => "?")})`,
        Object.values(row),
      );

    for (const [place, clip] of [...clips.values()].entries())
      await insert("clips", {
        rank: clip.createdAt * 1024 + place,
        id: clip.id,
        kind: "text",
        byte_size: clip.text?.length ?? 0,
        hash: clip.text
          ? (await textContent(clip.text, nodeCrypto)).hash
          : null,
        text: JSON.stringify(clip.text) ?? null,
        preview: clip.text ?? "",
        source_device: clip.sourceDevice ?? "",
        created_at: clip.createdAt,
        copied_at: clip.createdAt,
        updated_at: clip.updatedAt,
        deleted_at: clip.text ? null : clip.updatedAt,
        pinned_at: clip.pinnedAt,
        pin_updated_at: clip.pinUpdatedAt,
        sync_state: unsent.has(clip.id) ? "pending" : "synced",
      });
    for (const [fileId, [name, changes]] of [...read].entries()) {
      await insert("sync_files", { id: fileId, name, byte_size: 1 });
      for (const { id } of changes)
        await insert("sync_copies", {
          clip_id: id,
          file_id: fileId,
          is_current: 1,
          is_erased: 0,
        });
    }
    await close();
    return folder;
  };

  return {
    live,
    sync,
    store,
    edit: (text, newText) =>
      change(text, (at) => ({ text: newText, updatedAt: at })),
    copy: (text) => change(text, (at) => ({ createdAt: at, updatedAt: at })),
    pin: (text) => change(text, (at) => ({ pinnedAt: at, pinUpdatedAt: at })),
    delete: erase,
    clear: () =>
      live().forEach(({ text, pinnedAt }) => pinnedAt === null && erase(text)),
  };
};
