export interface KeyboardStatus {
  isEnabled: boolean;
  /**
   * iOS: Full Access is on, or null when the system will not say.
   * Android: Jackdaw is the current keyboard, which is what lets it read the clipboard.
   */
  hasAccess: boolean | null;
}

export interface KeyboardSetup {
  status: () => Promise<KeyboardStatus>;
  /** Opens the system's page, or picker, for a step of the set-up. */
  openSettings: (step: "enable" | "access") => Promise<void>;
  /** Asks for the permission that lets the keyboard read contact names. False when denied. */
  requestContacts: () => Promise<boolean>;
}
