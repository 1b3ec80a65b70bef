import type { Settings } from "@jackdaw/common/settings/settings";
import { isPrivateField } from "@jackdaw/keyboard/src/contracts/field";
import type { Session } from "@jackdaw/keyboard/src/contracts/session";

export type Rules = ReturnType<typeof rulesFor>;

/** What the keyboard may do in this field, by the field's traits and the user's settings. */
export const rulesFor = (
  { traits, isDeviceLocked }: Pick<Session, "traits" | "isDeviceLocked">,
  settings: Settings,
) => {
  const isProse = traits.kind === "text" && !traits.isPassword;
  const isPrivate = isPrivateField(traits);
  const isCorrectable = isProse && traits.allowsCorrection;
  const remembers = !isPrivate && !isDeviceLocked;

  return {
    suggests: isProse,
    corrects: isCorrectable && settings.autoCorrect,
    expands: isCorrectable,
    swipes: isProse && settings.swipe,
    addsPeriod: isCorrectable && settings.periodShortcut,
    capitalization:
      isProse && settings.autoCap ? traits.capitalization : "none",
    remembers,
    learns: isCorrectable && remembers,
    counts: !isPrivate,
  };
};
