import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { followLinks } from "../services/followLinks";
import { useSaving } from "../services/useSaving";

/** Takes in what starts outside the app: shares, and links such as `jackdaw://save`. */
export const OutsideSaves = () => {
  const { ports } = useServices();
  const navigation = useAppNavigation();
  const { paste, saveShare } = useSaving(() =>
    navigation.dispatch(
      StackActions.popTo("Tabs", {
        screen: "History",
        params: { savedAt: ports.clock.now() },
      }),
    ),
  );
  const save = useEffectEvent(() => paste());
  const receive = useEffectEvent(saveShare);

  useEffect(
    () =>
      followLinks(ports, {
        save: () => save(),
        showFullAccess: () => navigation.navigate("FullAccess"),
      }),
    [ports, navigation],
  );
  useEffect(() => ports.onShare((share) => receive(share)), [ports]);
  return null;
};
