import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { createStore } from "zustand/vanilla";
import type { Session } from "../contracts/session";
import type { Access } from "../engine/clips/gate";
import type { Board } from "../engine/layout/board";
import type { Page } from "../engine/layout/key";
import type { Shift } from "../engine/text/casing";
import type { Look } from "../engine/touch/gesture";
import type { Offer } from "../engine/typing/typist";

export type Panel = "keys" | "clips" | "emoji";

/** All that the keyboard draws from. */
export interface ViewState {
  /** Null while hidden. */
  session: Session | null;
  access: Access;
  /** In points. 0 until measured. */
  width: number;
  board: Board | null;
  panel: Panel;
  /** What is being searched for in the panel. While it is not null, the keys type here. */
  query: string | null;
  page: Page;
  shift: Shift;
  look: Look | null;
  offer: Offer;
  /** The clip that a long press opened. */
  openHash: SharedClip["hash"] | null;
}

/** How every session begins: nothing is left from the one before. */
export const FRESH = {
  panel: "keys",
  query: null,
  page: "letters",
  shift: "off",
  look: null,
  offer: { kind: "words", suggestions: [] },
  openHash: null,
} satisfies Partial<ViewState>;

export const createView = () =>
  createStore<ViewState>(() => ({
    ...FRESH,
    session: null,
    access: { status: "checking" },
    width: 0,
    board: null,
  }));

export type View = ReturnType<typeof createView>;

export const trayOf = ({ access }: ViewState) =>
  access.status === "open" ? access.tray : null;

export const isSearching = ({ query }: ViewState) => query !== null;

export const showsKeys = (state: ViewState) =>
  state.panel === "keys" || isSearching(state);
