import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";
import { useModel } from "../context";
import { Message } from "../parts/Message";

/** The tray without Full Access. */
export const ClosedTray = () => {
  const { platform, openAccessSetting } = useModel().host;
  const [wasRefused, setWasRefused] = useState(false);
  const open = async () => setWasRefused(!(await openAccessSetting()));

  return (
    <Message
      icon="lock"
      title={t("tray.gate.title")}
      body={t("tray.gate.privacy")}
      action={{ label: t(`tray.gate.${platform}.open`), onPress: open }}
      // From iOS 26 a keyboard gets only as far as the list of apps.
      caption={t(
        wasRefused ? "tray.gate.refused" : `tray.gate.${platform}.then`,
      )}
    />
  );
};
