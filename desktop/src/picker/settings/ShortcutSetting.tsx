import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "@jackdaw/desktop/src/shared/messages";
import {
  shortcutLabel,
  shortcutSchema,
  type Shortcut,
} from "@jackdaw/desktop/src/shared/shortcut";
import { useState, type KeyboardEvent } from "react";
import { keyName } from "../keys";
import { main } from "../state/main";
import { attempt } from "../state/shell";
import { Setting } from "./Setting";

const shortcutOf = (event: KeyboardEvent) => {
  const held = {
    Ctrl: event.ctrlKey,
    Alt: event.altKey,
    Shift: event.shiftKey,
    Meta: event.metaKey,
  };
  const modifiers = Object.entries(held).flatMap(([name, isHeld]) =>
    isHeld ? [name] : [],
  );
  return shortcutSchema.safeParse({ modifiers, key: keyName(event) }).data;
};

export const ShortcutSetting = ({ status }: { status: Status }) => {
  const [isRecording, setRecording] = useState(false);
  const [refused, setRefused] = useState<Shortcut | null>(null);
  const taken = refused ?? (status.isShortcutTaken ? status.shortcut : null);
  const current = shortcutLabel(status.shortcut);
  const hint = t(
    `desktop.settings.${isRecording ? "shortcutRule" : "shortcutHint"}`,
  );

  const stop = () => {
    setRecording(false);
    setRefused(null);
  };

  const record = (event: KeyboardEvent) => {
    if (!isRecording || event.code === "Tab") return;
    event.preventDefault();
    event.stopPropagation();
    if (event.key === "Escape") stop();

    const shortcut = shortcutOf(event);
    if (shortcut)
      attempt(
        main
          .setShortcut(shortcut)
          .then((isOurs) => (isOurs ? stop() : setRefused(shortcut))),
      );
  };

  return (
    <Setting
      title={t("desktop.settings.shortcut")}
      detail={
        taken
          ? t("desktop.notice.shortcutTaken", {
              shortcut: shortcutLabel(taken),
            })
          : hint
      }
    >
      <button
        className="pill"
        aria-label={
          isRecording
            ? undefined
            : t("desktop.settings.changeShortcut", { shortcut: current })
        }
        onClick={({ currentTarget }) => {
          // On a Mac a click does not focus a button.
          currentTarget.focus();
          setRecording(true);
        }}
        onKeyDown={record}
        onBlur={stop}
      >
        {isRecording ? t("desktop.settings.pressShortcut") : current}
      </button>
    </Setting>
  );
};
