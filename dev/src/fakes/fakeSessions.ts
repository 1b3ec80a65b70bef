import { createSignal, type Subscribe } from "@jackdaw/common/system/signal";
import type { Session } from "@jackdaw/keyboard/src/contracts/session";

/** The system's side of showing and hiding a keyboard. */
export const createFakeSessions = () => {
  const changes = createSignal<Session | null>();
  let current: Session | null = null;

  const onSession: Subscribe<Session | null> = (listener) => {
    listener(current);
    return changes.subscribe(listener);
  };
  const show = (session: Session | null) => {
    current = session;
    changes.emit(session);
  };
  return { onSession, show };
};
