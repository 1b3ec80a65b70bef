import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import {
  modifierName,
  shortcutLabel,
  shortcutSchema,
  type Shortcut,
} from "@jackdaw/desktop/src/contracts/shortcut";
import { useState, type KeyboardEvent } from "react";
import { keyName } from "../keys";
import { main } from "../state/main";
import { attempt } from "../state/shell";
import { Setting } from "./Setting";

const shortcutOf = (event: KeyboardEvent, isSuperHeld: boolean) => {
  const held = {
    Ctrl: event.ctrlKey,
    Alt: event.altKey,
    Shift: event.shiftKey,
    Meta: event.metaKey || isSuperHeld,
  };
  const modifiers = Object.entries(held).flatMap(([name, isHeld]) =>
    isHeld ? [name] : [],
  );
  return shortcutSchema.safeParse({ modifiers, key: keyName(event) }).data;
};

export const ShortcutSetting = ({ status }: { status: Status }) => {
  const [isRecording, setRecording] = useState(false);
  const [refused, setRefused] = useState<Shortcut | null>(null);
  // WebKitGTK tells of the Super key only as a key of its own, never as a modifier.
  const [isSuperHeld, setSuperHeld] = useState(false);
  const taken = refused ?? (status.isShortcutTaken ? status.shortcut : null);
  const current = shortcutLabel(status.shortcut, status.system);
  const hint = isRecording
    ? t("desktop.settings.shortcutRule", {
        meta: modifierName("Meta", status.system),
      })
    : t("desktop.settings.shortcutHint");

  const stop = () => {
    setRecording(false);
    setRefused(null);
    setSuperHeld(false);
  };

  const record = (event: KeyboardEvent) => {
    if (!isRecording || event.code === "Tab") return;
    event.preventDefault();
    event.stopPropagation();
    if (event.key === "Escape") stop();
    if (event.key === "Super") setSuperHeld(true);

    const shortcut = shortcutOf(event, isSuperHeld);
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
              shortcut: shortcutLabel(taken, status.system),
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
        onKeyUp={({ key }) => {
          if (key === "Super") setSuperHeld(false);
        }}
        onBlur={stop}
      >
        {isRecording ? t("desktop.settings.pressShortcut") : current}
      </button>
    </Setting>
  );
};
