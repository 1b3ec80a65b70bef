import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { isLocked } from "@jackdaw/common/clips/tier";
import {
  useLanding,
  type PressEvent,
} from "@jackdaw/keyboard/src/ui/touch/useLanding";
import useLatestCallback from "use-latest-callback";
import { useSwipe } from "./useSwipe";

export type RowAction = "copy" | "togglePin" | "remove" | "open" | "showMenu";

export const SWIPES = { right: "togglePin", left: "remove" } as const;

/** What fingers do to a list. Each gesture acts on the clip that was under the finger when it landed. */
export const useRowGestures = (
  own: Record<"open" | "showMenu", (clip: ClipSummary) => void>,
) => {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const actions = { ...useClipActions(), ...own };
  const { land, take, meantBy } = useLanding<ClipSummary>();

  const swipe = useSwipe(take, (clip, direction) =>
    actions[SWIPES[direction]](clip),
  );
  const press = useLatestCallback(
    (action: RowAction, event: PressEvent, shown: ClipSummary) => {
      const clip = meantBy(event, shown);
      if (!clip) return;

      if (action === "copy" && isLocked(isPro, clip))
        navigation.navigate("Upgrade", { limit: "files" });
      else actions[action](clip);
    },
  );

  return { land, press, swipe };
};
