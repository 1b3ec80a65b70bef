import type { Handle } from "../ffi";
import type { PasteTarget } from "../platform";
import { activateApp, frontmostApp, frontmostProcessId } from "./apps";
import { DIGITS, keyCodeOf } from "./keyCodes";
import { framework, release } from "./objc";

const graphics = framework("CoreGraphics");
/** Shows the system's question the first time. */
const mayPostEvents = graphics<() => boolean>(
  "bool CGRequestPostEventAccess()",
);
const isKeyDown = graphics<(state: number, code: number) => boolean>(
  "bool CGEventSourceKeyState(int, uint16)",
);
const createKeyEvent = graphics<
  (source: null, code: number, isDown: boolean) => Handle
>("void *CGEventCreateKeyboardEvent(void *, uint16, bool)");
const setFlags = graphics<(event: Handle, flags: number) => void>(
  "void CGEventSetFlags(void *, uint64)",
);
const post = graphics<(tap: number, event: Handle) => void>(
  "void CGEventPost(uint32, void *)",
);

const COMBINED_SESSION_STATE = 0;
const SESSION_TAP = 1;
const COMMAND_FLAG = 0x100000;
const RETURN = 0x24;

const pressCommandV = () => {
  const code = keyCodeOf("V");
  if (code === undefined || !mayPostEvents()) return false;

  for (const isDown of [true, false]) {
    const event = createKeyEvent(null, code, isDown);
    setFlags(event, COMMAND_FLAG);
    post(SESSION_TAP, event);
    release(event);
  }
  return true;
};

export const isKeyHeld = () =>
  [RETURN, ...DIGITS].some((code) => isKeyDown(COMBINED_SESSION_STATE, code));

export const frontmostTarget = (): PasteTarget | null => {
  const processId = frontmostProcessId();
  if (processId === process.pid) return null;
  return {
    app: frontmostApp().app,
    focus: () => activateApp(processId),
    pressPaste: pressCommandV,
  };
};
