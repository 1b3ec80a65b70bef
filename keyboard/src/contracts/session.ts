import { shallow } from "zustand/vanilla/shallow";
import type { FieldTraits, TextContext } from "./field";

/** One opening of the keyboard on one field. Any change to these facts starts a new session. */
export interface Session {
  traits: FieldTraits;
  context: TextContext;
  /** iOS's permission. Android has none and reports true: its gate is a switch in the settings file. */
  hasFullAccess: boolean;
  isDeviceLocked: boolean;
  needsGlobeKey: boolean;
  /** An iPad has no other way to put its keyboard away. */
  needsHideKey: boolean;
  isDark: boolean;
  isTablet: boolean;
  isLandscape: boolean;
}

export const looksAlike = (a: Session, b: Session) =>
  a.isLandscape === b.isLandscape &&
  a.isTablet === b.isTablet &&
  a.isDark === b.isDark;

export const isSameField = (a: Session, b: Session) =>
  shallow(a.traits, b.traits) &&
  a.hasFullAccess === b.hasFullAccess &&
  a.isDeviceLocked === b.isDeviceLocked;
