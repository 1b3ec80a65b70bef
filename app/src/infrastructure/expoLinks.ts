import * as Linking from "expo-linking";
import { Platform } from "react-native";
import { widgets } from "@jackdaw/app/native/modules/widgets";
import type { Links } from "../common/ports/system";

export const expoLinks: Links = {
  open: async (url) => {
    await Linking.openURL(url);
  },
  onIncoming: (listener) => {
    const deliverOnce = (url: string | null) => {
      Linking.clearInitialURL();
      if (url) listener(url);
    };
    const isReplay = Platform.OS === "android" && widgets.isLaunchReplayed();
    deliverOnce(isReplay ? null : Linking.getLinkingURL());

    const subscription = Linking.addEventListener("url", ({ url }) =>
      deliverOnce(url),
    );
    return () => subscription.remove();
  },
};
