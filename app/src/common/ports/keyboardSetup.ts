export interface KeyboardStatus {
  isEnabled: boolean;
  /**
   * iOS: Full Access is on, or null when the system will not say.
   * Android: Jackdaw is the current keyboard, which is what lets it read the clipboard.
   */
  hasAccess: boolean | null;
}

/** `paste` is iOS's Paste from Other Apps. */
export type SetupStep = "enable" | "access" | "paste";

export interface KeyboardSetup {
  status: () => Promise<KeyboardStatus>;
  /** Opens the system's page, or picker, for a step of the set-up. */
  openSettings: (step: SetupStep) => Promise<void>;
  /** Asks for the permission that lets the keyboard read contact names. False when denied. */
  requestContacts: () => Promise<boolean>;
  /** Whether that permission still stands. It asks the user nothing. */
  mayReadContacts: () => Promise<boolean>;
}
