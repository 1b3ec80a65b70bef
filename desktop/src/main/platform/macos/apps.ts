import type { Handle } from "../ffi";
import { waitUntil } from "../waitUntil";
import { classNamed, method } from "./objc";

const sharedWorkspace = method<Handle>("void *", "sharedWorkspace");
const sharedApplication = method<Handle>("void *", "sharedApplication");
const frontmostOf = method<Handle>("void *", "frontmostApplication");
const appWithId = method<Handle, [number]>(
  "void *",
  "runningApplicationWithProcessIdentifier:",
  "int",
);
const processIdOf = method<number>("int", "processIdentifier");
const bundleIdOf = method<Handle>("void *", "bundleIdentifier");
const utf8Of = method<string | null>("str", "UTF8String");
const activate = method<boolean, [number]>(
  "bool",
  "activateWithOptions:",
  "ulong",
);
const setActivationPolicy = method<boolean, [number]>(
  "bool",
  "setActivationPolicy:",
  "long",
);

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
