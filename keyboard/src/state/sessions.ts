import { isSameField, type Session } from "../contracts/session";
import type { Gate, TypingHost } from "../engine/clips/gate";
import type { Language } from "../engine/language/language";
import { keyboardHeight } from "../engine/layout/heights";
import { createCounter } from "../engine/typing/counter";
import { createTypist } from "../engine/typing/typist";
import type { Editing } from "./editing";
import { createPlaceKeeper } from "./turning";
import { FRESH, type View } from "./view";

interface SessionsContext {
  host: TypingHost;
  gate: Gate;
  language: Language;
  view: View;
  editing: Editing;
  cancelTouch: () => void;
}

/** Opens and closes the keyboard's parts as the system shows and hides it. Returns how to stop. */
export const followSessions = ({
  host,
  gate,
  language,
  view,
  editing,
  cancelTouch,
}: SessionsContext) => {
  const counter = createCounter(host, gate.shareTypingCounts);
  const placeFor = createPlaceKeeper(host.clock);
  const settings = () => gate.getState().settings;

  const end = () => {
    cancelTouch();
    editing.handOver(null);
    void language.close();
    void counter.flush();
  };

  /** The keys work at once. Words and clips follow when the settings have been read. */
  const begin = async (session: Session) => {
    host.setHeight(keyboardHeight(session));
    editing.handOver(
      createTypist({ host, session, settings, language, counter }),
    );

    await gate.decided();
    if (view.getState().session !== session) return;
    editing.updateShift();
    // Counts made behind a closed gate may be able to go now.
    void counter.flush();
    await language.open({ ...session, settings: settings() });
    editing.updateOfferSoon();
  };

  const follow = (session: Session | null) => {
    const last = view.getState().session;
    if (last) end();
    // A long paste goes on while the phone turns.
    if (!last || !session || !isSameField(last, session)) editing.leaveField();
    view.setState((ending) => ({
      ...FRESH,
      ...placeFor(ending, session),
      session,
      access: gate.getState().access,
    }));
    if (session) void begin(session);
  };

  const subscriptions = [
    gate.subscribe(({ access }) => view.setState({ access })),
    host.field.onContext(editing.hear),
    host.onSession(follow),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    gate.stop();
    follow(null);
  };
};
