import type { PastedFile } from "@jackdaw/app/native/modules/device";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import { File } from "expo-file-system";

export const incomingFile = ({
  uri,
  mimeType,
  fileName,
}: PastedFile): IncomingFile => {
  const copy = new File(uri);
  return {
    mimeType,
    fileName,
    byteSize: copy.size,
    read: () => copy.bytes().finally(() => copy.delete()),
  };
};
