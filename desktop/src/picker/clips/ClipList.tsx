import { sectionOf } from "@jackdaw/common/clips/query";
import { t } from "@jackdaw/common/translations/translate";
import { useLayoutEffect, type UIEvent } from "react";
import { loadMore, useList } from "../state/list";
import { useShell } from "../state/shell";
import { ROW_KEYS } from "./clipKeys";
import { ClipRow } from "./ClipRow";
import { NoRows } from "./NoRows";

export const LIST_ID = "clips";

/** In pixels from the end of the list. */
const LOAD_AHEAD = 300;

const loadNearEnd = ({ currentTarget: list }: UIEvent) => {
  if (
    list.scrollTop > 0 &&
    list.scrollHeight - list.scrollTop - list.clientHeight < LOAD_AHEAD
  )
    loadMore();
};

export const ClipList = () => {
  const listing = useList((list) => list.listing);
  const highlightedId = useList((list) => list.highlightedId);
  const search = useList(({ query }) => query.search);
  const pane = useShell((shell) => shell.pane);
  const place = listing?.rows.findIndex(({ id }) => id === highlightedId);

  // A new search or visit also undoes any scrolling by hand.
  useLayoutEffect(() => {
    if (highlightedId)
      document
        .getElementById(highlightedId)
        ?.scrollIntoView({ block: "nearest" });
  }, [highlightedId, place, search, pane]);

  if (!listing?.rows.length) return <NoRows />;

  const { rows, at } = listing;
  const firstRows = rows.slice(0, ROW_KEYS.length);
  const sections = new Set(rows.map((row) => sectionOf(row)));
  const groups = [...sections].map((section) => ({
    title: t(`clip.${section}`),
    rows: rows.filter((row) => sectionOf(row) === section),
  }));

  return (
    <div
      id={LIST_ID}
      className="scroller"
      role="grid"
      aria-label={t("history.list")}
      onScroll={loadNearEnd}
    >
      {groups.map((group) => (
        <div key={group.title} role="rowgroup" aria-label={group.title}>
          <h2 aria-hidden>{group.title}</h2>
          <div className="card">
            {group.rows.map((row) => (
              <ClipRow
                key={row.id}
                row={row}
                now={at}
                isHighlighted={row.id === highlightedId}
                keys={ROW_KEYS[firstRows.indexOf(row)]}
              />
            ))}
          </div>
        </div>
      ))}
    </div>
  );
};
