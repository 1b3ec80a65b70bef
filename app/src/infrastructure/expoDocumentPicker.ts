import { getDocumentAsync } from "expo-document-picker";
import type { DocumentPicker } from "../common/ports/files";
import { incomingFile } from "./incomingFile";

export const expoDocumentPicker: DocumentPicker = {
  pick: async () => {
    const [picked] = (await getDocumentAsync()).assets ?? [];
    if (!picked) return null;

    const { uri, name, mimeType = "application/octet-stream" } = picked;
    return incomingFile({ uri, mimeType, fileName: name });
  },
};
