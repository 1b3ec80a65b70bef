import koffi from "koffi";
import { callback, type Handle } from "../ffi";
import type { TrayMenu } from "../platform";
import {
  classNamed,
  method,
  nsString,
  retain,
  runtime,
  selector,
} from "./objc";

koffi.struct("NSSize", { width: "double", height: "double" });

const createClass = runtime<
  (parent: Handle, name: string, extraBytes: 0) => Handle
>("void *objc_allocateClassPair(void *, str, size_t)");
const addMethod = runtime<
  (owner: Handle, name: Handle, body: Handle, types: string) => boolean
>("bool class_addMethod(void *, void *, void *, str)");
const registerClass = runtime<(made: Handle) => void>(
  "void objc_registerClassPair(void *)",
);

const getter = (name: string) => method("void *", name);
const setter = (name: string) => method("void", name, "void *");
const itemOfLength = method("void *", "statusItemWithLength:", "double");
const initFromFile = method("void *", "initWithContentsOfFile:", "void *");
const setSize = method("void", "setSize:", "NSSize");

const SQUARE_LENGTH = -2;
const ICON_POINTS = 18;

/** An object that runs the function when it is sent this action. */
const targetFor = (action: Handle, run: () => void) => {
  const made = createClass(classNamed("NSObject"), "JackdawTrayTarget", 0);
  addMethod(
    made,
    action,
    callback("void", ["void *", "void *", "void *"], () => setImmediate(run)),
    "v@:@",
  );
  registerClass(made);
  return getter("new")(made);
};

export const showTray = (iconPath: string, [first]: TrayMenu) => {
  const bar = getter("systemStatusBar")(classNamed("NSStatusBar"));
  const button = getter("button")(retain(itemOfLength(bar, SQUARE_LENGTH)));
  const icon = initFromFile(
    getter("alloc")(classNamed("NSImage")),
    nsString(iconPath),
  );
  const action = selector("clicked:");

  setSize(icon, { width: ICON_POINTS, height: ICON_POINTS });
  setter("setImage:")(button, icon);
  setter("setTarget:")(button, targetFor(action, first.run));
  setter("setAction:")(button, action);
};
