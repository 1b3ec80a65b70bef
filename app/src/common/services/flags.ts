import * as z from "zod/mini";

const flag = z._default(z.boolean(), false);

/** What the app remembers about itself. The keyboard sees none of it. */
export const flagsSchema = z.object({
  isOnboarded: flag,
  hasLiveActivity: flag,
  /** Kept until the user has been told, since the background task may have met it first. */
  wasSetAside: flag,
});
