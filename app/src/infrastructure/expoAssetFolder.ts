import { device } from "@jackdaw/app/native/modules/device";
import type { Folder } from "@jackdaw/common/system/ports";
import { Directory, File, Paths } from "expo-file-system";

export const assetFile = (name: string) => new File(device.assetFolder(), name);

/** Where an asset is copied to be shared. The copy is erased along with the asset. */
export const sharedCopies = (name: string) =>
  new Directory(Paths.cache, "shared", name);

export const expoAssetFolder: Folder = {
  list: () =>
    Promise.resolve(
      new Directory(device.assetFolder()).list().map(({ name }) => name),
    ),
  read: async (name) =>
    assetFile(name).exists ? assetFile(name).bytes() : null,
  write: async (name, bytes) => {
    // A draft left by a killed write bears its asset's name, and is erased along with it.
    const draft = assetFile(`${name}.draft`);
    draft.write(bytes);
    await draft.move(assetFile(name), { overwrite: true });
  },
  remove: (name) => {
    for (const item of [sharedCopies(name), assetFile(name)]) {
      if (item.exists) item.delete();
    }
    return Promise.resolve();
  },
};
