import { SwitchRow } from "@jackdaw/app/src/common/components/SwitchRow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { t } from "@jackdaw/common/translations/translate";
import { useStore } from "zustand";

export const LiveActivitySwitch = ({
  setLiveActivity,
}: {
  setLiveActivity: (isOn: boolean) => Promise<boolean>;
}) => {
  const { flags } = useServices();
  const { show, attempt } = useToasts();
  const { hasLiveActivity } = useStore(flags);

  const change = async (isOn: boolean) => {
    const isAccepted = await setLiveActivity(isOn);
    if (isOn && !isAccepted) show(t("settings.liveActivity.refused"));
    else await flags.update({ hasLiveActivity: isOn });
  };

  return (
    <SwitchRow
      title={t("settings.liveActivity.title")}
      description={t("settings.liveActivity.description")}
      isOn={hasLiveActivity}
      onChange={(isOn) => attempt(() => change(isOn))}
    />
  );
};
