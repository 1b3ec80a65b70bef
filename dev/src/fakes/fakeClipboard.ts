import type {
  ClipboardDescription,
  ClipboardReader,
} from "@jackdaw/common/capture/clipboard";
import type { IncomingFile } from "@jackdaw/common/clips/content";

interface Circumstances extends Partial<
  Pick<ClipboardDescription, "types" | "sourceApp">
> {
  files?: IncomingFile[];
  /** The user says no to the system's paste prompt. */
  isRefused?: boolean;
}

export const createFakeClipboard = () => {
  let changeCount = 0;
  let content: Circumstances & { text: string | null } = { text: null };

  const reader: ClipboardReader = {
    describe: () => {
      const { text, files = [], types = [], sourceApp } = content;
      const [hasText, hasFiles] = [text !== null, files.length > 0];
      return Promise.resolve({
        changeCount,
        types,
        sourceApp,
        hasText,
        hasFiles,
      });
    },
    readText: () => Promise.resolve(content.isRefused ? null : content.text),
    readFiles: () =>
      Promise.resolve(content.isRefused ? [] : (content.files ?? [])),
  };

  const copy = (text: string | null, circumstances: Circumstances = {}) => {
    changeCount += 1;
    content = { text, ...circumstances };
  };
  const reboot = () => {
    changeCount = 0;
    content = { text: null };
  };
  return { ...reader, copy, reboot };
};
