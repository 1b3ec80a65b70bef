import { SwitchRow } from "@jackdaw/app/src/common/components/SwitchRow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import type { Settings } from "@jackdaw/common/settings/settings";
import { t } from "@jackdaw/common/translations/translate";
import { useStore } from "zustand";

export const SettingSwitch = ({
  name,
  description = t(`settings.${name}.description`),
}: {
  name: Exclude<keyof Settings, "learningResetAt">;
  description?: string;
}) => {
  const { settings } = useServices();
  const { attempt } = useToasts();
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      description={description}
      isOn={useStore(settings)[name]}
      onChange={(isOn) => attempt(() => settings.update({ [name]: isOn }))}
    />
  );
};
