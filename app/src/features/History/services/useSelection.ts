import { useCopy } from "@jackdaw/app/src/common/clips/useCopy";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { isTextKind } from "@jackdaw/common/clips/clip";
import { MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { t } from "@jackdaw/common/translations/translate";
import type { SearchStore } from "./searchStore";

/** What can be done with the selected rows. Any that have been deleted meanwhile are passed over. */
export const useSelection = (search: SearchStore) => {
  const { library, clipActions, toasts, ports } = useServices();
  const copy = useCopy();
  const { select } = search.getState();
  const readSelected = () =>
    library.summariesOf([...(search.getState().selected ?? [])]);

  const selectAll = async () => {
    const { query } = search.getState();
    const ids = await library.idsOf(query);
    const now = search.getState();
    if (now.selected && now.query === query) select(ids);
  };

  const copyAsLines = async () => {
    const clips = await readSelected();
    const texts = clips.filter(({ kind }) => isTextKind(kind));
    const bytes = texts.reduce((sum, { byteSize }) => sum + byteSize + 1, -1);
    if (texts.length === 0 || bytes > MAX_TEXT_BYTES) {
      toasts.show(
        t(`history.selection.${texts.length === 0 ? "noText" : "tooLong"}`),
      );
      return;
    }

    copy(
      async () => {
        const lines = await library.textsOf(texts.map(({ id }) => id));
        await ports.clipboard.writeText(lines.join("\n"));
        select(null);
      },
      texts.length < clips.length
        ? t("history.selection.copiedText")
        : undefined,
    );
  };

  const remove = async () => {
    const reading = readSelected();
    select(null);
    const clips = await reading;
    if (clips.length > 0) await clipActions.remove(clips);
  };

  return {
    selectAll: () => toasts.attempt(selectAll),
    copyAsLines: () => toasts.attempt(copyAsLines),
    remove: () => toasts.attempt(remove),
  };
};
