import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { useServices } from "@jackdaw/app/src/common/services/context";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { shortTitleOf } from "@jackdaw/common/clips/preview";
import { t } from "@jackdaw/common/translations/translate";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Every row that can be dragged is drawn, so a great many come in parts. */
const PINS_AT_A_TIME = 50;

export const useFirstPins = (limit: number) => {
  const { library } = useServices();
  return useQuery({
    queryKey: [CLIPS_KEY, "pins", limit],
    queryFn: () => library.list({ pinnedOnly: true }, { limit }),
    placeholderData: keepPreviousData,
  });
};

export const usePinOrder = () => {
  const { library, toasts } = useServices();
  const [limit, setLimit] = useState(PINS_AT_A_TIME);
  const [failedMoves, setFailedMoves] = useState(0);
  const { data, isError, refetch } = useFirstPins(limit);
  const pins = data?.clips;

  const store = async (pin: ClipSummary, toIndex: number) => {
    const above = pins?.filter(({ id }) => id !== pin.id)[toIndex - 1];
    if ((await library.movePin(pin.id, above?.id ?? null)) === "gone")
      toasts.show(t("pinOrder.changed"));
    else
      AccessibilityInfo.announceForAccessibility(
        t("pinOrder.moved", { name: shortTitleOf(pin), place: toIndex + 1 }),
      );
  };

  return {
    pins,
    isError,
    refetch,
    showMore: data?.next && (() => setLimit(limit + PINS_AT_A_TIME)),
    failedMoves,
    move: (pin: ClipSummary, toIndex: number) =>
      void store(pin, toIndex).catch(() => {
        toasts.showFailure();
        setFailedMoves((count) => count + 1);
      }),
  };
};
