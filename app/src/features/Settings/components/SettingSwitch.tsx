import { SwitchRow } from "@jackdaw/app/src/common/components/SwitchRow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import type { Settings } from "@jackdaw/common/settings/settings";
import { t } from "@jackdaw/common/translations/translate";
import { useStore } from "zustand";

export const SettingSwitch = ({
  name,
}: {
  name: Exclude<keyof Settings, "learningResetAt">;
}) => {
  const { settings } = useServices();
  const { attempt } = useToasts();
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      description={t(`settings.${name}.description`)}
      isOn={useStore(settings)[name]}
      onChange={(isOn) => attempt(() => settings.update({ [name]: isOn }))}
    />
  );
};
