import { settingsFile } from "@jackdaw/common/handoff/notes";
import type { TextFolder } from "@jackdaw/common/system/folder";

const WATCH_MS = 300;

/** Calls back when the app has changed the keyboard's settings. Returns how to stop. */
export const watchSettings = (handoff: TextFolder, onChange: () => void) => {
  let known: string | null = null;
  const compare = (json: string | null) => {
    if (known !== null && json !== known) onChange();
    known = json;
  };
  const timer = setInterval(
    () => void handoff.read(settingsFile.name).then(compare),
    WATCH_MS,
  );

  return () => {
    clearInterval(timer);
    known = null;
  };
};
