import { systemClock } from "@jackdaw/common/system/clock";
import { createFaultLog } from "@jackdaw/common/system/faultLog";
import type { Folder } from "@jackdaw/common/system/ports";

export const createMemoryFolder = <Content = Uint8Array>() => {
  const files = new Map<string, Content>();
  const folder: Folder<Content> = {
    list: () => Promise.resolve([...files.keys()]),
    read: (name) => Promise.resolve(files.get(name) ?? null),
    write: (name, content) => Promise.resolve(void files.set(name, content)),
    remove: (name) => Promise.resolve(void files.delete(name)),
  };
  return { ...folder, files };
};

export const memoryFaultLog = (clock = systemClock) =>
  createFaultLog(createMemoryFolder(), clock);
