import type { Folder } from "@jackdaw/common/system/ports";
import { clear, createStore, del, get, keys, set } from "idb-keyval";

export const indexedDbFolder = <Content = Uint8Array>(path: string) => {
  const files = createStore(path, "files");
  const folder: Folder<Content> = {
    list: () => keys<string>(files),
    read: async (name) => (await get<Content>(name, files)) ?? null,
    write: (name, content) => set(name, content, files),
    remove: (name) => del(name, files),
  };
  return { ...folder, erase: () => clear(files) };
};
