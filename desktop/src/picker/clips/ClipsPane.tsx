import { markSvg } from "@jackdaw/common/theme/mark";
import { t } from "@jackdaw/common/translations/translate";
import { mdiCogOutline } from "@mdi/js";
import type { MouseEvent } from "react";
import { useKeys } from "../keys";
import { Hints } from "../parts/Hints";
import { IconButton } from "../parts/Icon";
import { showPane } from "../state/shell";
import { clipHints, clipKeys } from "./clipKeys";
import { ClipList } from "./ClipList";
import { HiddenClips } from "./HiddenClips";
import { Notice } from "./Notice";
import { SearchField } from "./SearchField";

const MARK_URL = `data:image/svg+xml,${encodeURIComponent(markSvg)}`;

/** Typing goes on searching after a click anywhere else. */
const keepFocusInField = (event: MouseEvent) => {
  if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
};

export const ClipsPane = () => {
  useKeys(clipKeys);

  return (
    <div className="pane" onMouseDown={keepFocusInField}>
      <header>
        <img src={MARK_URL} alt={t("desktop.name")} width={36} height={36} />
        <SearchField />
        <IconButton
          icon={mdiCogOutline}
          label={t("desktop.settings.title")}
          onClick={() => showPane("settings")}
        />
      </header>
      <Notice />
      <ClipList />
      <HiddenClips />
      <Hints hints={clipHints} />
    </div>
  );
};
