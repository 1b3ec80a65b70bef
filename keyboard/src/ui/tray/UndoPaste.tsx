import { t } from "@jackdaw/common/translations/translate";
import { useModel, useView } from "../context";
import { Pill, type PillProps } from "../parts/Pill";

/** Shows from a paste until the next key, if the field can be trusted to give the text back. */
export const UndoPaste = (props: PillProps) => {
  const { undoPaste } = useModel().clips;
  const canUndo = useView((state) => state.canUndoPaste);
  return (
    canUndo && (
      <Pill
        tone="function"
        icon="undo"
        aria-label={t("tray.undoPaste")}
        onPress={undoPaste}
        {...props}
      />
    )
  );
};
