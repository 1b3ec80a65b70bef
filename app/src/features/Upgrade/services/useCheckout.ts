import { useServices } from "@jackdaw/app/src/common/services/context";
import type { PurchaseOutcome } from "@jackdaw/common/purchases/purchases";
import type { upgrade } from "@jackdaw/common/translations/english/upgrade";
import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

type Action = "buy" | "restore";
export type CheckoutNote = keyof typeof upgrade.notes;

type Notes = Record<Action, Partial<Record<PurchaseOutcome, CheckoutNote>>>;

// An approval or refund can arrive at any time, so what an outcome means depends on the tier now.
const FREE_NOTES: Notes = {
  buy: { pending: "pending", none: "cancelled", failed: "notBought" },
  restore: { none: "nothingToRestore", failed: "notRestored" },
};
const PRO_NOTES: Notes = {
  buy: {},
  restore: { ...FREE_NOTES.restore, owned: "restored" },
};

export const useCheckout = () => {
  const { purchases, entitlement } = useServices();
  const { pro, isPending } = useStore(entitlement);
  const attempt = useMutation({
    mutationFn: (action: Action) => purchases[action](),
  });

  const notes = pro ? PRO_NOTES : FREE_NOTES;
  const answer = attempt.isSuccess && notes[attempt.variables][attempt.data];
  const standing = isPending && !pro ? "pending" : null;

  return {
    isPro: pro,
    note: answer || standing,
    running: attempt.isPending ? attempt.variables : null,
    run: attempt.mutate,
  } as const;
};
