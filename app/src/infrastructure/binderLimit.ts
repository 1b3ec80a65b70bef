import { Platform } from "react-native";
import { Explained } from "@jackdaw/common/actions/toasts";
import { t } from "@jackdaw/common/translations/translate";

/** UTF-16 units. All that an Android app is sending at one time must fit into 1 MB. */
const MAY_OVERRUN = 100_000;

/** Tries in any case, since how much fits depends on the text, the device and the moment. */
export const withinBinderLimit = (text: string, sending: Promise<unknown>) =>
  sending.then(
    () => undefined,
    (error: unknown) => {
      throw Platform.OS === "android" && text.length > MAY_OVERRUN
        ? new Explained(t("app.clip.tooLongForAndroid"))
        : error;
    },
  );
