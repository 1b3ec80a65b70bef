import {
  BUTTON_HEIGHT,
  PillButton,
} from "@jackdaw/app/src/common/components/PillButton";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { useSaving } from "../services/useSaving";

export const PasteButton = ({ onSaved }: { onSaved: () => void }) => {
  const { PasteControl } = useServices().ports.clipboard;
  const { paste } = useSaving(onSaved);
  const palette = usePalette();

  if (PasteControl)
    return (
      <PasteControl
        onPaste={paste}
        color={palette.onPrimary}
        backgroundColor={palette.primary}
        width={space(28)}
        height={BUTTON_HEIGHT}
      />
    );
  return (
    <PillButton icon="content-paste" onPress={() => paste()}>
      {t("history.paste")}
    </PillButton>
  );
};
