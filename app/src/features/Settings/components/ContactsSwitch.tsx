import { SwitchRow } from "@jackdaw/app/src/common/components/SwitchRow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { useStylesSettings } from "../styles/useStylesSettings";

export const ContactsSwitch = () => {
  const styles = useStylesSettings();
  const { settings, ports } = useServices();
  const { attempt } = useToasts();
  const { learnContacts } = useStore(settings);
  const [isDenied, setIsDenied] = useState(false);

  const change = async (isOn: boolean) => {
    const isAllowed = isOn && (await ports.keyboardSetup.requestContacts());
    setIsDenied(isOn && !isAllowed);
    await settings.update({ learnContacts: isAllowed });
  };

  return (
    <>
      <SwitchRow
        title={t("settings.learnContacts.title")}
        description={t("settings.learnContacts.description")}
        isOn={learnContacts}
        onChange={(isOn) => attempt(() => change(isOn))}
      />
      {isDenied && (
        <Text role="alert" variant="bodySmall" style={styles.refusal}>
          {t("settings.learnContacts.denied")}
        </Text>
      )}
    </>
  );
};
