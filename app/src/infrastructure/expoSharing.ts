import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { exportName } from "@jackdaw/common/clips/exportName";
import type { Sharing } from "../common/ports/files";
import { assetFile, sharedCopies } from "./expoAssetFolder";

export const expoSharing: Sharing = {
  // expo-sharing takes only files.
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareAsset: async (asset) => {
    // The other app sees the file's name, and may read it long after the sheet has closed.
    const folder = sharedCopies(asset.assetRef);
    folder.create({ intermediates: true, overwrite: true });
    const copy = new File(folder, exportName(asset));
    await assetFile(asset.assetRef).copy(copy);
    await shareAsync(copy.uri, { mimeType: asset.mimeType });
  },
};
