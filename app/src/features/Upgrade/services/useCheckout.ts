import { useServices } from "@jackdaw/app/src/common/services/context";
import type { PurchaseOutcome } from "@jackdaw/common/purchases/purchases";
import type { upgrade } from "@jackdaw/common/translations/english/upgrade";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";

type Action = "buy" | "restore";
export type CheckoutNote = keyof typeof upgrade.notes;

const NOTES: Record<Action, Partial<Record<PurchaseOutcome, CheckoutNote>>> = {
  buy: { pending: "pending", cancelled: "cancelled", failed: "notBought" },
  restore: {
    owned: "restored",
    none: "nothingToRestore",
    failed: "notRestored",
  },
};

export const useCheckout = () => {
  const { ports, purchases, entitlement, toasts } = useServices();
  const { pro, isPending, isDeclined } = useStore(entitlement);
  const { status, variables, data, mutate, reset } = useMutation({
    mutationFn: async (action: Action) =>
      NOTES[action][await purchases[action]()],
  });

  // News from the store, such as an approval or a refund, outdates its last answer.
  useEffect(
    () => (status === "success" ? ports.billing.onChange(reset) : undefined),
    [ports, reset, status],
  );

  // This screen has a note of its own for that news.
  useEffect(() => {
    if (isDeclined) toasts.dismissNews();
  }, [isDeclined, toasts]);

  const noteOnOrder = isPending ? "pending" : isDeclined && "declined";
  const answer = pro && data === "nothingToRestore" ? "fromElsewhere" : data;

  return {
    isPro: pro,
    note: answer ?? (!pro && noteOnOrder),
    running: status === "pending" ? variables : null,
    run: mutate,
  } as const;
};
