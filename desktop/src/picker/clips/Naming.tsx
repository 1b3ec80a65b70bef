import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import { mdiClose, mdiTagOutline } from "@mdi/js";
import type { KeyActions } from "../keys";
import { Icon, IconButton } from "../parts/Icon";
import { saveName, startNaming, stopNaming, useNaming } from "../state/naming";
import { attempt } from "../state/shell";

const save = () => attempt(saveName());

export const namingKeys: KeyActions = { Enter: save, Escape: stopNaming };

export const namingHints = {
  Return: t("naming.save"),
  Esc: t("app.cancel"),
};

/** Takes the search field's place while a clip is being named. */
export const NameField = () => (
  <>
    <label className="search naming">
      <Icon path={mdiTagOutline} />
      <input
        autoFocus
        aria-label={t("naming.name")}
        placeholder={t("naming.prompt")}
        autoComplete="off"
        value={useNaming((naming) => naming?.name ?? "")}
        onFocus={({ target }) => target.select()}
        onChange={({ target }) => useNaming.setState({ name: target.value })}
      />
    </label>
    <button className="pill" onClick={save}>
      {t("naming.save")}
    </button>
    <IconButton icon={mdiClose} label={t("app.cancel")} onClick={stopNaming} />
  </>
);

/** Heads the preview. */
export const NameBar = ({ row }: { row: ClipSummary }) => (
  <div className="bar">
    <small dir="auto">{row.name ?? t(`clip.kind.${row.kind}`)}</small>
    <button className="plain" onClick={() => startNaming(row)}>
      {t(row.name === null ? "naming.add" : "naming.change")}
    </button>
  </div>
);
