import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import type { ListedClip } from "@jackdaw/common/clips/query";
import { isLocked } from "@jackdaw/common/clips/tier";
import {
  useLanding,
  type PressEvent,
} from "@jackdaw/keyboard/src/ui/touch/useLanding";
import useLatestCallback from "use-latest-callback";
import { useSwipe } from "./useSwipe";

type ListAction = "open" | "showMenu" | "select";
export type RowAction = "copy" | "togglePin" | "remove" | ListAction;

export const SWIPES = { right: "togglePin", left: "remove" } as const;

/** What fingers do to a list. Each gesture acts on the clip that was under the finger when it landed. */
export const useRowGestures = (
  own: Record<ListAction, (clip: ListedClip) => void>,
  maySwipe: boolean,
) => {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const actions = { ...useClipActions(), ...own };
  const { land, take, meantBy } = useLanding<ListedClip>();

  const takeToSwipe = () => {
    const clip = take();
    return maySwipe ? clip : null;
  };
  const swipe = useSwipe(takeToSwipe, (clip, direction) =>
    actions[SWIPES[direction]](clip),
  );
  const press = useLatestCallback(
    (action: RowAction, event: PressEvent, shown: ListedClip) => {
      const clip = meantBy(event, shown);
      if (!clip) return;

      if (action === "copy" && isLocked(isPro, clip))
        navigation.navigate("Upgrade", { limit: "files" });
      else actions[action](clip);
    },
  );

  return { land, press, swipe };
};
