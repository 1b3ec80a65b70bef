import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { destinationOf } from "@jackdaw/keyboard/src/engine/offers/fieldFit";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useView } from "../context";

export const useDestination = (tray: Tray) => {
  const session = useView((state) => state.session);
  const isPro = useStore(tray, (state) => state.isPro);
  return useMemo(() => destinationOf(session, isPro), [session, isPro]);
};
