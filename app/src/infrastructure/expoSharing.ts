import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { exportName } from "@jackdaw/common/clips/exportName";
import type { Sharing } from "../common/ports/files";
import { withinBinderLimit } from "./binderLimit";
import { assetFile, sharedCopies } from "./expoAssetFolder";

export const expoSharing: Sharing = {
  // expo-sharing takes only files.
  shareText: (message) => withinBinderLimit(message, Share.share({ message })),
  shareAsset: async (asset) => {
    // The other app sees the file's name, and may read it long after the sheet has closed.
    const folder = sharedCopies(asset.assetRef);
    folder.create({ intermediates: true, idempotent: true });
    // expo-file-system leaves square brackets in a name unescaped, and Android then refuses it.
    const name = encodeURIComponent(exportName(asset));
    const copy = new File(`${folder.uri}/${name}`);
    await assetFile(asset.assetRef).copy(copy, { overwrite: true });
    await shareAsync(copy.uri, { mimeType: asset.mimeType });
  },
};
