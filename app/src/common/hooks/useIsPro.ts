import { useStore } from "zustand";
import { useServices } from "../services/context";

export const useIsPro = () =>
  useStore(useServices().entitlement, ({ pro }) => pro);
