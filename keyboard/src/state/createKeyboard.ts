import { createFaultLog } from "@jackdaw/common/system/faultLog";
import type { KeyboardHost } from "../contracts/host";
import { createGate, type Gate, type TypingHost } from "../engine/clips/gate";
import { createLanguage } from "../engine/language/createLanguage";
import type { CaseStyle } from "../engine/text/casing";
import { createSurface } from "../engine/touch/surface";
import { failSafe } from "../engine/typing/failSafe";
import type { Suggestion } from "../engine/typing/suggestions";
import { keepBoardPlaced } from "./board";
import { createTrayActions } from "./clips";
import { createCutPasteNotice } from "./cutPaste";
import { createEditing } from "./editing";
import { createEmojiPicker } from "./emoji";
import { createKeys } from "./keys";
import { createPanels } from "./panels";
import { createReading } from "./reading";
import { followSessions } from "./sessions";
import { keepTraySearched, watchTray } from "./trayWatch";
import { createView, showsKeys } from "./view";

export type KeyboardModel = ReturnType<typeof createKeyboard>;

/** The whole keyboard but its drawing. It does nothing until started. */
export const createKeyboard = (fullHost: KeyboardHost) => {
  const { clock } = fullHost;
  const faults = createFaultLog(fullHost.learning, clock);
  const host: TypingHost = { ...fullHost, faults };
  const language = failSafe(createLanguage(host), faults);
  let gate: Gate | undefined;
  const haptic: Gate["haptic"] = (strength) => gate?.haptic(strength);

  const view = createView();
  const cutPaste = createCutPasteNotice(host, view);
  const editing = createEditing(view, clock, cutPaste.raise);
  const panels = createPanels(view, editing);
  const keys = createKeys({ host, view, editing, panels, haptic });
  const emoji = createEmojiPicker(host, view, editing);
  const surface = createSurface({
    clock,
    intents: keys,
    board: () => (showsKeys(view.getState()) ? view.getState().board : null),
    onLand: () => haptic("light"),
    onLook: (look) => view.setState({ look }),
  });

  const start = () => {
    gate = createGate(fullHost, faults);
    const stops = [
      keepBoardPlaced(view),
      watchTray(view, clock),
      keepTraySearched(view),
      cutPaste.start(),
      emoji.loadOnDemand(),
      followSessions({
        host,
        gate,
        view,
        editing,
        language,
        cancelTouch: surface.cancel,
      }),
    ];
    return () => stops.reverse().forEach((stop) => stop());
  };

  return {
    start,
    host,
    view,
    surface,
    keys,
    panels,
    reading: createReading(view, panels),
    emoji,
    clips: createTrayActions(view, editing, panels),
    pick: (suggestion: Suggestion) =>
      editing.edit((typist) => typist.pick(suggestion)),
    hasLearned: language.hasLearned,
    forget: (word: string) => editing.edit((typist) => typist.forget(word)),
    changeCase: (style: CaseStyle) =>
      editing.edit((typist) => typist.changeCase(style)),
  };
};
