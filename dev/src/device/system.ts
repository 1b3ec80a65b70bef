import type { StoreApi } from "zustand";
import { createKeptStore } from "../browser/keptStore";
import type { ModelState } from "../fakes/fakeSummarizer";

/** The operating system's side of a device. The Device panel changes it, and a reinstall does not. */
export interface SystemState {
  platform: "ios" | "android";
  isKeyboardEnabled: boolean;
  /** Android has no such permission: there it says that Jackdaw is the current keyboard. */
  hasFullAccess: boolean;
  isLocked: boolean;
  isAirplaneMode: boolean;
  /** The user's answer to the paste prompt. */
  allowsPaste: boolean;
  allowsContacts: boolean;
  model: ModelState;
}

export type System = StoreApi<SystemState>;

export const createSystem = (deviceName: string): System =>
  createKeptStore<SystemState>(`${deviceName}/system`, {
    platform: "ios",
    isKeyboardEnabled: true,
    hasFullAccess: true,
    isLocked: false,
    isAirplaneMode: false,
    allowsPaste: true,
    allowsContacts: true,
    model: "working",
  });
