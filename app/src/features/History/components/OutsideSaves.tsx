import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { followSaveLinks } from "../services/saveLink";
import { useSaving } from "../services/useSaving";

/** The saves that start outside the app: the share sheet, and all that opens `jackdaw://save`. */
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

  useEffect(() => followSaveLinks(ports, () => save()), [ports]);
  useEffect(() => ports.onShare((share) => receive(share)), [ports]);
  return null;
};
