import { t } from "@jackdaw/common/translations/translate";
import { mdiMagnify } from "@mdi/js";
import { useEffect, useRef } from "react";
import { Icon } from "../parts/Icon";
import { setSearch, useList } from "../state/list";
import { useShell } from "../state/shell";
import { LIST_ID } from "./ClipList";

export const SearchField = () => {
  const search = useList(({ query }) => query.search);
  const highlightedId = useList((list) => list.highlightedId);
  const pane = useShell((shell) => shell.pane);
  const field = useRef<HTMLInputElement>(null);

  useEffect(() => field.current?.focus(), [pane]);

  return (
    <label className="search">
      <Icon path={mdiMagnify} />
      <input
        ref={field}
        role="combobox"
        aria-label={t("clip.search")}
        aria-haspopup="grid"
        aria-controls={LIST_ID}
        aria-expanded={highlightedId !== undefined}
        aria-activedescendant={highlightedId}
        placeholder={t("clip.search")}
        spellCheck={false}
        autoComplete="off"
        value={search}
        onChange={({ target }) => setSearch(target.value)}
      />
    </label>
  );
};
