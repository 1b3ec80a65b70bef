import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { createStore } from "zustand/vanilla";
import type { Session } from "../contracts/session";
import type { Access } from "../engine/clips/gate";
import type { Board } from "../engine/layout/board";
import type { Page } from "../engine/layout/key";
import type { Part, PartUnit } from "../engine/offers/parts";
import type { Shift } from "../engine/text/casing";
import type { Look } from "../engine/touch/gesture";
import type { Offer } from "../engine/typing/typist";

export type Panel = "keys" | "clips" | "emoji";

/** The clip that a long press opened. */
export interface Reading {
  hash: SharedClip["hash"];
  /** Of a long text, from 0. */
  page: number;
  unit: PartUnit;
  picks: Part[];
}

/** Where in the keyboard the user is. */
export interface Place {
  panel: Panel;
  page: Page;
  /** What is being searched for in the panel. */
  query: string | null;
  /** False once Done has put the keys away. */
  isTypingQuery: boolean;
  reading: Reading | null;
}

/** All that the keyboard draws from. */
export interface ViewState extends Place {
  /** Null while hidden. */
  session: Session | null;
  access: Access;
  /** In points. 0 until measured. */
  width: number;
  board: Board | null;
  shift: Shift;
  look: Look | null;
  offer: Offer;
  isFieldEmpty: boolean;
  /** The end of the line that is being typed, which a pin could complete. */
  typedLine: string;
  canUndoPaste: boolean;
  /** The clip that was last saved, until the user moves on. */
  justSaved: SharedClip | null;
}

export const HOME: Place = {
  panel: "keys",
  page: "letters",
  query: null,
  isTypingQuery: false,
  reading: null,
};

/** How every session begins: nothing is left from the one before. */
export const FRESH = {
  ...HOME,
  shift: "off",
  look: null,
  offer: { kind: "words", suggestions: [] },
  isFieldEmpty: false,
  typedLine: "",
  canUndoPaste: false,
  justSaved: null,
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

/** The query while the keys type there, and not into the app's field. */
export const typedQuery = ({ query, isTypingQuery, reading }: ViewState) =>
  isTypingQuery && !reading ? query : null;

export const isSearching = (state: ViewState) => typedQuery(state) !== null;

export const showsKeys = (state: ViewState) =>
  state.panel === "keys" || isSearching(state);
