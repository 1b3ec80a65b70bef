import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import type { KeyActions } from "../keys";
import { paste, remove, togglePin, undo } from "../state/actions";
import { moveHighlight, settledRow } from "../state/list";
import { main } from "../state/main";
import { startNaming } from "../state/naming";
import { attempt, showPane } from "../state/shell";
import { scrollPreview } from "./Preview";

const ROWS_PER_PAGE = 6;

/** What pastes each of the first rows. */
export const ROW_KEYS = Array.from(
  { length: 9 },
  (_, place) => `Ctrl+${place + 1}`,
);

const move = (steps: number) => () => void moveHighlight(steps);

/** A held key acts once, so that it cannot delete its way down the list. */
const onRow =
  (act: (row: ClipSummary) => unknown, place?: number) =>
  ({ repeat }: KeyboardEvent) => {
    if (!repeat) attempt(settledRow(place).then((row) => row && act(row)));
  };

export const clipKeys: KeyActions = {
  ArrowDown: move(1),
  ArrowUp: move(-1),
  PageDown: move(ROWS_PER_PAGE),
  PageUp: move(-ROWS_PER_PAGE),
  Enter: onRow(paste),
  ...Object.fromEntries(
    ROW_KEYS.map((keys, place) => [keys, onRow(paste, place)]),
  ),
  "Ctrl+ArrowDown": () => scrollPreview(1),
  "Ctrl+ArrowUp": () => scrollPreview(-1),
  Escape: () => attempt(main.close()),
  "Ctrl+P": onRow(togglePin),
  "Ctrl+N": onRow(startNaming),
  F2: onRow(startNaming),
  "Ctrl+D": onRow(remove),
  "Ctrl+Z": () => void undo(),
  "Ctrl+Comma": () => showPane("settings"),
};

export const clipHints = (canOnlyCopy: boolean) => ({
  "↑↓": t("desktop.hint.move"),
  Return: t(canOnlyCopy ? "desktop.hint.copy" : "desktop.hint.paste"),
  "Ctrl+P": t("clip.pin"),
  "Ctrl+N": t("naming.name"),
  "Ctrl+D": t("clip.delete"),
  "Ctrl+↑↓": t("desktop.hint.scroll"),
  Esc: t("desktop.hint.close"),
});
