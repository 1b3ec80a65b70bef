import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { followSaveLinks } from "../services/saveLink";
import { useSaving } from "../services/useSaving";

/** Widgets, controls and voice all save by opening `jackdaw://save`. */
export const SaveLinkListener = () => {
  const { ports } = useServices();
  const navigation = useAppNavigation();
  const { paste } = useSaving(() =>
    navigation.dispatch(
      StackActions.popTo("Tabs", {
        screen: "History",
        params: { savedAt: ports.clock.now() },
      }),
    ),
  );
  const save = useEffectEvent(() => paste());

  useEffect(() => followSaveLinks(ports, () => save()), [ports]);
  return null;
};
