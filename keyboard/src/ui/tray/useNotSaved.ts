import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { useStore } from "zustand";
import { useModel } from "../context";

/** The notice for a copy that was turned down, unless a toast is saying the same. */
export const useNotSaved = (tray: Tray) => {
  const { noticeOf } = useModel().clips;
  const notSaved = useStore(tray, (state) => state.notSaved);
  const news = useStore(tray.toasts, (state) => state.news?.message);
  const notice = notSaved && noticeOf(notSaved);
  return notice?.message === news ? null : notice;
};
