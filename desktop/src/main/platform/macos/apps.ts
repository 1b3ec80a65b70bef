import { waitUntil } from "../waitUntil";
import { classNamed, method } from "./objc";

const sharedWorkspace = method("void *", "sharedWorkspace");
const sharedApplication = method("void *", "sharedApplication");
const frontmostOf = method("void *", "frontmostApplication");
const appWithId = method(
  "void *",
  "runningApplicationWithProcessIdentifier:",
  "int",
);
const processIdOf = method("int", "processIdentifier");
const bundleIdOf = method("void *", "bundleIdentifier");
const utf8Of = method("str", "UTF8String");
const activate = method("bool", "activateWithOptions:", "long");
const setActivationPolicy = method("bool", "setActivationPolicy:", "long");

const IGNORING_OTHER_APPS = 2;
const ACCESSORY = 1;

const frontmost = () => frontmostOf(sharedWorkspace(classNamed("NSWorkspace")));

export const frontmostBundleId = () => utf8Of(bundleIdOf(frontmost())) ?? "";
export const frontmostProcessId = () => processIdOf(frontmost());

/** Brings an app forward, with the window that had its focus. False if it has quit. */
export const activateApp = async (processId: number) =>
  activate(
    appWithId(classNamed("NSRunningApplication"), processId),
    IGNORING_OTHER_APPS,
  ) && waitUntil(() => frontmostProcessId() === processId);

export const leaveDock = () =>
  setActivationPolicy(
    sharedApplication(classNamed("NSApplication")),
    ACCESSORY,
  );
