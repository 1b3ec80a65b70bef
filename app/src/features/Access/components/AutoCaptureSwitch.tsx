import { LinkRow } from "@jackdaw/app/src/common/components/Row";
import { SwitchRow } from "@jackdaw/app/src/common/components/SwitchRow";
import { t } from "@jackdaw/common/translations/translate";
import { useAutoCapture } from "../services/useAutoCapture";
import { useNeedsAccessNote } from "../services/useNeedsAccessNote";
import { PasteGuide } from "./PasteGuide";

export const AutoCaptureSwitch = () => {
  const { isOn, hasPastePrompt, showsGuide, setShowsGuide, choose } =
    useAutoCapture();
  return (
    <>
      <SwitchRow
        title={t("settings.autoCaptureOnOpen.title")}
        description={useNeedsAccessNote(
          t("settings.autoCaptureOnOpen.description"),
        )}
        isOn={isOn}
        onChange={choose}
      />
      {isOn && hasPastePrompt && (
        <LinkRow
          title={t("access.pasting.row")}
          description={t("access.pasting.rowHint")}
          onPress={() => setShowsGuide(true)}
        />
      )}
      {showsGuide && <PasteGuide onClose={() => setShowsGuide(false)} />}
    </>
  );
};
