import type { Clock } from "@jackdaw/common/system/clock";
import { isSameField, looksAlike, type Session } from "../contracts/session";
import { HOME, type Place, type ViewState } from "./view";

/** Android rebuilds an app's screen to turn it, and meanwhile may hide and show the keyboard. */
const TURN_MS = 2_000;

/**
 * Returns where each new session begins. Turning the phone starts one too, and must keep the
 * user's place, or the rest of a search would be typed into their message.
 */
export const createPlaceKeeper = (clock: Clock) => {
  let left: { session: Session; place: Place; at: number } | null = null;
  let turnedAt = -Infinity;
  const isRecent = (time: number) => clock.now() - time < TURN_MS;

  return (ending: ViewState, next: Session | null): Place => {
    const { session, panel, page, query, isTypingQuery, reading } = ending;
    const place = { panel, page, query, isTypingQuery, reading };
    if (session) left = { session, place, at: clock.now() };
    if (!next || !left || !isRecent(left.at)) return HOME;

    if (!looksAlike(left.session, next)) turnedAt = clock.now();
    return isRecent(turnedAt) && isSameField(left.session, next)
      ? left.place
      : HOME;
  };
};
