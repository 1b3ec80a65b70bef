import { waitUntil } from "../waitUntil";
import { classNamed, method, pooled, textOf } from "./objc";

const sharedWorkspace = method("void *", "sharedWorkspace");
const frontmostOf = method("void *", "frontmostApplication");
const appWithId = method(
  "void *",
  "runningApplicationWithProcessIdentifier:",
  "int",
);
const processIdOf = method("int", "processIdentifier");
const bundleIdOf = method("void *", "bundleIdentifier");
const nameOf = method("void *", "localizedName");
const activate = method("bool", "activateWithOptions:", "long");

const IGNORING_OTHER_APPS = 2;

const frontmost = () => frontmostOf(sharedWorkspace(classNamed("NSWorkspace")));

export const frontmostApp = pooled(() => ({
  app: textOf(nameOf(frontmost())) ?? undefined,
  otherNames: [textOf(bundleIdOf(frontmost())) ?? ""],
}));
export const frontmostProcessId = () => processIdOf(frontmost());

/** Brings an app forward, with the window that had its focus. False if it has quit. */
export const activateApp = async (processId: number) =>
  activate(
    appWithId(classNamed("NSRunningApplication"), processId),
    IGNORING_OTHER_APPS,
  ) && waitUntil(() => frontmostProcessId() === processId);
