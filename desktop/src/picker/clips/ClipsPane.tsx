import { describeHidden } from "@jackdaw/common/clips/query";
import { isBlank } from "@jackdaw/common/search/search";
import { t } from "@jackdaw/common/translations/translate";
import { mdiCogOutline, mdiLockOutline } from "@mdi/js";
import type { MouseEvent } from "react";
import { useKeys } from "../keys";
import { Banner } from "../parts/Banner";
import { Hints } from "../parts/Hints";
import { IconButton, Mark } from "../parts/Icon";
import { useList } from "../state/list";
import { useNaming } from "../state/naming";
import { showPane, useShell } from "../state/shell";
import { clipHints, clipKeys } from "./clipKeys";
import { ClipList } from "./ClipList";
import { NameField, namingHints, namingKeys } from "./Naming";
import { Notice } from "./Notice";
import { Preview } from "./Preview";
import { SearchField } from "./SearchField";

/** Typing goes on searching after a click anywhere else. */
const keepFocusInField = (event: MouseEvent) => {
  if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
};

const HiddenClips = () => {
  const listing = useList((list) => list.listing);
  const note =
    listing && describeHidden(listing.hidden, !isBlank(listing.query.search));
  return (
    note && (
      <Banner icon={mdiLockOutline} text={t("desktop.list.unlock", { note })} />
    )
  );
};

export const ClipsPane = () => {
  const isNaming = useNaming((naming) => naming !== null);
  useKeys(isNaming ? namingKeys : clipKeys);
  const canOnlyCopy = useShell(({ status }) => status?.canOnlyCopy ?? false);

  return (
    <div className="pane" onMouseDown={keepFocusInField}>
      <header>
        <Mark size={36} />
        {isNaming ? (
          <NameField />
        ) : (
          <>
            <SearchField />
            <IconButton
              icon={mdiCogOutline}
              label={t("desktop.settings.title")}
              onClick={() => showPane("settings")}
            />
          </>
        )}
      </header>
      <Notice />
      <div className="columns" inert={isNaming}>
        <ClipList />
        <Preview />
      </div>
      <HiddenClips />
      <Hints hints={isNaming ? namingHints : clipHints(canOnlyCopy)} />
    </div>
  );
};
