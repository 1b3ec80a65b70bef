import { createContext, use } from "react";
import { useStore } from "zustand";
import type { KeyboardModel } from "../state/createKeyboard";
import type { ViewState } from "../state/view";

export const ModelContext = createContext<KeyboardModel | null>(null);

export const useModel = () => {
  const model = use(ModelContext);
  if (!model) throw new Error("This must be drawn inside <Keyboard>.");
  return model;
};

export const useView = <Part>(select: (state: ViewState) => Part) =>
  useStore(useModel().view, select);
