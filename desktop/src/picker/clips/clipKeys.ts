import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import type { KeyActions } from "../keys";
import { paste, remove, togglePin, undo } from "../state/actions";
import { highlightedRow, moveHighlight } from "../state/list";
import { main } from "../state/main";
import { attempt, showPane } from "../state/shell";

const ROWS_PER_PAGE = 6;

const move = (steps: number) => () => void moveHighlight(steps);

/** A held key acts once, so that it cannot delete its way down the list. */
const onHighlighted =
  (act: (row: ClipSummary) => Promise<void>) =>
  ({ repeat }: KeyboardEvent) => {
    if (!repeat) attempt(highlightedRow().then((row) => row && act(row)));
  };

export const clipKeys: KeyActions = {
  ArrowDown: move(1),
  ArrowUp: move(-1),
  PageDown: move(ROWS_PER_PAGE),
  PageUp: move(-ROWS_PER_PAGE),
  Enter: onHighlighted(paste),
  Escape: () => attempt(main.close()),
  "Ctrl+P": onHighlighted(togglePin),
  "Ctrl+D": onHighlighted(remove),
  "Ctrl+Z": () => void undo(),
  "Ctrl+Comma": () => showPane("settings"),
};

export const clipHints = {
  "↑↓": t("desktop.hint.move"),
  Return: t("desktop.hint.paste"),
  "Ctrl+P": t("clip.pin"),
  "Ctrl+D": t("clip.delete"),
  Esc: t("desktop.hint.close"),
};
