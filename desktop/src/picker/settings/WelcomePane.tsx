import { t } from "@jackdaw/common/translations/translate";
import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { useKeys } from "../keys";
import { Hints } from "../parts/Hints";
import { Mark } from "../parts/Icon";
import { main } from "../state/main";
import { attempt } from "../state/shell";
import { StartSettings } from "./StartSettings";

const close = () => attempt(main.close());
const KEYS = { Escape: close };

/** Shown once, at the first run. */
export const WelcomePane = ({ status }: { status: Status }) => {
  useKeys(KEYS);

  return (
    <div className="pane">
      <div className="scroller welcome">
        <Mark size={56} />
        <h1>{t("desktop.welcome.title")}</h1>
        <p>{t("desktop.welcome.message")}</p>
        <div className="card">
          <StartSettings status={status} />
        </div>
        <button className="pill primary" onClick={close} autoFocus>
          {t("desktop.welcome.done")}
        </button>
      </div>
      <Hints hints={{ Esc: t("desktop.hint.close") }} />
    </div>
  );
};
