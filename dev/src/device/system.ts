import type { StoreApi } from "zustand";
import { createKeptStore } from "../browser/keptStore";
import type { ModelState } from "../fakes/fakeSummarizer";

/** The operating system's side of a device. The Device panel changes it, and a reinstall does not. */
export interface SystemState {
  platform: "ios" | "android";
  isKeyboardEnabled: boolean;
  /** False once the user has switched to another keyboard. */
  isKeyboardCurrent: boolean;
  /** iOS only. Android's gate is a switch in the app. */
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
    isKeyboardCurrent: true,
    hasFullAccess: true,
    isLocked: false,
    isAirplaneMode: false,
    allowsPaste: true,
    allowsContacts: true,
    model: "working",
  });
