import { HeaderButton } from "@jackdaw/app/src/common/components/ScreenHeader";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { t } from "@jackdaw/common/translations/translate";
import { useFirstPins } from "../services/usePinOrder";

/** Shows once there is a second pin. */
export const PinOrderButton = () => {
  const navigation = useAppNavigation();
  if (!useFirstPins(1).data?.next) return null;

  return (
    <HeaderButton
      icon="swap-vertical"
      label={t("pinOrder.title")}
      onPress={() => navigation.navigate("PinOrder")}
    />
  );
};
