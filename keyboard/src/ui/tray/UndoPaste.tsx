import { t } from "@jackdaw/common/translations/translate";
import { useModel, useView } from "../context";
import { Pill, type PillProps } from "../parts/Pill";

const DIMMED = { opacity: 0.35 };

/**
 * Works from a paste until the next key, if the field can be trusted to give the text back. As a key it
 * keeps its place meanwhile, or it would appear under a thumb on its way to Space.
 */
export const UndoPaste = ({ style, ...props }: PillProps) => {
  const { undoPaste } = useModel().clips;
  const canUndo = useView((state) => state.canUndoPaste);
  if (!canUndo && !props.isKey) return null;

  return (
    <Pill
      tone="function"
      icon="undo"
      aria-label={t("tray.undoPaste")}
      disabled={!canUndo}
      style={[style, !canUndo && DIMMED]}
      onPress={undoPaste}
      {...props}
    />
  );
};
