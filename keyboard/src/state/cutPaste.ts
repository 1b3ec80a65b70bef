import { createAlarm } from "@jackdaw/common/system/alarm";
import { createQueue } from "@jackdaw/common/system/tasks";
import { t } from "@jackdaw/common/translations/translate";
import type { TypingHost } from "../engine/clips/gate";
import { trayOf, type View } from "./view";

/** An empty file, since iOS may end the process before the keyboard is next seen. */
const FILE_NAME = "paste-cut-short";
/** A keyboard can open and close again too quickly to be read. */
const SEEN_MS = 1_500;

/** Tells the user that a paste stopped partway, as soon as the keyboard can show it. */
export const createCutPasteNotice = (
  { learning, clock, faults }: TypingHost,
  view: View,
) => {
  let isDue = false;
  const inTurn = createQueue();
  const onDisk = (work: () => Promise<void>) =>
    void faults.watch("keyboard.notice", inTurn(work));

  const seen = createAlarm(clock, () => {
    isDue = false;
    onDisk(() => learning.remove(FILE_NAME));
  });

  const showIfDue = () => {
    seen.cancel();
    const tray = trayOf(view.getState());
    if (!isDue || !tray) return;
    tray.toasts.show(t("tray.pasted.cutShort"));
    seen.ringAfter(SEEN_MS);
  };

  const recall = async () => {
    if ((await learning.read(FILE_NAME)) === null) return;
    isDue = true;
    showIfDue();
  };

  return {
    raise: () => {
      isDue = true;
      onDisk(() => learning.write(FILE_NAME, ""));
      showIfDue();
    },
    /** Returns how to stop. */
    start: () => {
      onDisk(recall);
      return view.subscribe(({ access }, previous) => {
        if (access !== previous.access) showIfDue();
      });
    },
  };
};
