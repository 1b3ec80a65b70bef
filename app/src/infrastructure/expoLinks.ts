import * as Linking from "expo-linking";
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
    deliverOnce(Linking.getLinkingURL());

    const subscription = Linking.addEventListener("url", ({ url }) =>
      deliverOnce(url),
    );
    return () => subscription.remove();
  },
};
