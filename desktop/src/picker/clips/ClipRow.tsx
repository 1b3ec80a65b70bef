import { describeAge } from "@jackdaw/common/clips/age";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { titleOf } from "@jackdaw/common/clips/preview";
import { isLocked } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import {
  mdiEyeOutline,
  mdiPinOffOutline,
  mdiPinOutline,
  mdiTrashCanOutline,
} from "@mdi/js";
import { memo } from "react";
import { IconButton } from "../parts/Icon";
import { Marked } from "../parts/Marked";
import { paste, remove, togglePin } from "../state/actions";
import { highlightRow } from "../state/list";
import { attempt, useShell } from "../state/shell";
import { Tile } from "./Tile";

interface Props {
  row: ClipSummary;
  query: string;
  now: number;
  isHighlighted: boolean;
  /** The keys that paste this row. */
  keys?: string;
}

export const ClipRow = memo((props: Props) => {
  const { row, query, now, isHighlighted, keys } = props;
  const needsPro = useShell(
    ({ status }) => status !== null && isLocked(status.isPro, row),
  );
  const isPinned = row.pinnedAt !== null;
  const details = [row.sourceDevice, describeAge(row.copiedAt, now)];
  if (needsPro) details.push(t("desktop.list.locked"));

  return (
    <div role="row" className="row" aria-selected={isHighlighted}>
      <div
        id={row.id}
        role="gridcell"
        className="clip"
        onClick={() => attempt(paste(row))}
      >
        <Tile row={row} needsPro={needsPro} />
        <div className="lines">
          <p dir="auto" className={row.name === null ? undefined : "name"}>
            <Marked text={row.name ?? titleOf(row)} query={query} />
          </p>
          <small dir="auto">
            {row.name === null || needsPro ? (
              details.join(" · ")
            ) : (
              <Marked text={titleOf(row)} query={query} />
            )}
          </small>
        </div>
        {keys && <kbd>{keys}</kbd>}
      </div>
      <div role="gridcell" className="actions">
        {!isHighlighted && (
          <IconButton
            icon={mdiEyeOutline}
            label={t("desktop.preview.show")}
            onClick={() => highlightRow(row)}
          />
        )}
        <IconButton
          icon={isPinned ? mdiPinOffOutline : mdiPinOutline}
          label={t(isPinned ? "clip.unpin" : "clip.pin")}
          onClick={() => attempt(togglePin(row))}
        />
        <IconButton
          icon={mdiTrashCanOutline}
          label={t("clip.delete")}
          onClick={() => attempt(remove(row))}
        />
      </div>
    </div>
  );
});
