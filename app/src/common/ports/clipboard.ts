import type { ClipboardReader } from "@jackdaw/common/capture/clipboard";
import type { ComponentType } from "react";
import type { StoredAsset } from "@jackdaw/common/clips/assets";

export interface AppClipboard extends ClipboardReader {
  writeText: (text: string) => Promise<void>;
  writeAsset: (asset: StoredAsset) => Promise<void>;
  /** iOS's own Paste button, which reads the clipboard with no prompt. Elsewhere we draw our own. */
  PasteControl?: ComponentType<PasteControlProps>;
}

export interface PasteControlProps {
  onPaste: (content: Pick<ClipboardReader, "readText" | "readFiles">) => void;
  color: string;
  backgroundColor: string;
  width: number;
  height: number;
}
