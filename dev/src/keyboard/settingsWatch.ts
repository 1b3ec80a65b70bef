import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import {
  defaultSettings,
  type Settings,
} from "@jackdaw/common/settings/settings";
import type { TextFolder } from "@jackdaw/common/system/ports";
import { shallow } from "zustand/shallow";

const WATCH_MS = 300;

/** Calls back when the app has changed the keyboard's settings. Returns how to stop. */
export const watchSettings = (handoff: TextFolder, onChange: () => void) => {
  let known: Settings | null = null;
  const look = async () => {
    const settings = (await settingsFile.read(handoff)) ?? defaultSettings;
    if (known && !shallow(settings, known)) onChange();
    known = settings;
  };
  void look();
  const timer = setInterval(() => void look(), WATCH_MS);

  return () => {
    clearInterval(timer);
    known = null;
  };
};
