import { describeAge } from "@jackdaw/common/clips/age";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { isLocked } from "@jackdaw/common/clips/tier";
import { highlight } from "@jackdaw/common/search/excerpt";
import { t } from "@jackdaw/common/translations/translate";
import { mdiPinOffOutline, mdiPinOutline, mdiTrashCanOutline } from "@mdi/js";
import { memo } from "react";
import { IconButton } from "../parts/Icon";
import { paste, remove, togglePin } from "../state/actions";
import { attempt, useShell } from "../state/shell";
import { Tile } from "./Tile";

interface Props {
  row: ClipSummary;
  words: string[];
  now: number;
  isHighlighted: boolean;
}

export const ClipRow = memo(({ row, words, now, isHighlighted }: Props) => {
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
          <p dir="auto">
            {highlight(row.preview || t(`clip.kind.${row.kind}`), words).map(
              ({ text, isMatch }, index) =>
                isMatch ? <mark key={index}>{text}</mark> : text,
            )}
          </p>
          <small>{details.join(" · ")}</small>
        </div>
      </div>
      <div role="gridcell" className="actions">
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
