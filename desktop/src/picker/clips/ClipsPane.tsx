import { describeHidden } from "@jackdaw/common/clips/query";
import { markSvg } from "@jackdaw/common/theme/mark";
import { t } from "@jackdaw/common/translations/translate";
import { mdiCogOutline, mdiLockOutline } from "@mdi/js";
import type { MouseEvent } from "react";
import { useKeys } from "../keys";
import { Banner } from "../parts/Banner";
import { Hints } from "../parts/Hints";
import { IconButton } from "../parts/Icon";
import { useList } from "../state/list";
import { showPane } from "../state/shell";
import { clipHints, clipKeys } from "./clipKeys";
import { ClipList } from "./ClipList";
import { Notice } from "./Notice";
import { SearchField } from "./SearchField";

const MARK_URL = `data:image/svg+xml,${encodeURIComponent(markSvg)}`;

/** Typing goes on searching after a click anywhere else. */
const keepFocusInField = (event: MouseEvent) => {
  if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
};

const HiddenClips = () => {
  const listing = useList((list) => list.listing);
  const note =
    listing && describeHidden(listing.counts, listing.words.length > 0);
  return (
    note && (
      <Banner icon={mdiLockOutline} text={t("desktop.list.unlock", { note })} />
    )
  );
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
