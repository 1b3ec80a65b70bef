import * as z from "zod/mini";

const toggle = (isOnByDefault: boolean) =>
  z._default(z.boolean(), isOnByDefault);

export const settingsSchema = z.object({
  autoCaptureOnOpen: toggle(false),
  autoCorrect: toggle(true),
  autoCap: toggle(true),
  periodShortcut: toggle(true),
  swipe: toggle(true),
  adaptive: toggle(true),
  learnContacts: toggle(false),
  haptics: toggle(true),
  /** Android has no Full Access permission, so there this switch opens the gate. */
  androidFullAccess: toggle(false),
  /** Android only, where the current keyboard hears each copy. */
  saveEveryCopy: toggle(false),
  /** The app cannot reach the keyboard's own files: the keyboard forgets when this changes. */
  learningResetAt: z._default(z.number(), 0),
});

export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = settingsSchema.parse({});
