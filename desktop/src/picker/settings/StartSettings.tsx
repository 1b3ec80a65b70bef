import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { main } from "../state/main";
import { attempt, toasts } from "../state/shell";
import { Setting, SwitchSetting } from "./Setting";
import { ShortcutSetting } from "./ShortcutSetting";

const copyCommand = async () => {
  await main.copyCommand();
  toasts.show(t("desktop.settings.commandCopied"));
};

const CommandSetting = ({ command }: { command: string }) => (
  <div>
    <Setting
      title={t("desktop.settings.shortcut")}
      detail={t("desktop.settings.commandHint")}
    >
      <button className="pill" onClick={() => attempt(copyCommand())}>
        {t("desktop.settings.copyCommand")}
      </button>
    </Setting>
    <code>{command}</code>
  </div>
);

/** How the picker opens, and how Jackdaw starts. */
export const StartSettings = ({ status }: { status: Status }) => {
  const { commandToBind } = status;

  return (
    <>
      {commandToBind ? (
        <CommandSetting command={commandToBind} />
      ) : (
        <ShortcutSetting status={status} />
      )}
      <SwitchSetting
        title={t("desktop.settings.login")}
        detail={t(
          `desktop.settings.${commandToBind ? "loginHintOnWayland" : "loginHint"}`,
        )}
        isOn={status.startsAtLogin}
        onChange={(isOn) => attempt(main.setStartAtLogin(isOn))}
      />
    </>
  );
};
