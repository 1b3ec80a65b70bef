import { describeAge } from "@jackdaw/common/clips/age";
import { titleOf } from "@jackdaw/common/clips/preview";
import type { ListedClip } from "@jackdaw/common/clips/query";
import { isLocked } from "@jackdaw/common/clips/tier";
import { excerpt } from "@jackdaw/common/search/excerpt";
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

/** How many letters a line shows beside the row's buttons. */
const ROOM = 26;
/** Narrow letters leave room for as many again. The style cuts off what does not fit. */
const OVERRUN = 1;

const Line = ({ text, match }: Pick<ListedClip, "match"> & { text: string }) =>
  match ? (
    <Marked text={excerpt(text, match, ROOM, OVERRUN)} query={match.query} />
  ) : (
    text
  );

interface Props {
  row: ListedClip;
  now: number;
  isHighlighted: boolean;
  /** The keys that paste this row. */
  keys?: string;
}

export const ClipRow = memo((props: Props) => {
  const { row, now, isHighlighted, keys } = props;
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
            <Line text={row.name ?? titleOf(row)} match={row.match} />
          </p>
          <small dir="auto">
            {row.name === null || needsPro ? (
              details.join(" · ")
            ) : (
              <Line text={titleOf(row)} match={row.match} />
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
