import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import type { Session } from "@jackdaw/keyboard/src/contracts/session";
import { shallow } from "zustand/shallow";
import type { Device } from "../device/device";
import { createFakeField, type TextDocument } from "../fakes/fakeField";
import { createFakeSessions } from "../fakes/fakeSessions";
import { fieldReporting } from "../fakes/fieldReporting";
import { showApp, showDevicePanel } from "../page/layout";
import { documentOf, isInDock, watchField, type Target } from "./domField";
import { watchSettings } from "./settingsWatch";

/** In CSS pixels, on its shorter side. */
const TABLET_SIZE = 600;

const darkScheme = matchMedia("(prefers-color-scheme: dark)");

type Circumstances = Omit<Session, "traits" | "context">;

/** Null while the dock is out of sight. */
const circumstancesOf = (
  { system, ports }: Device,
  dock: HTMLElement,
): Circumstances | null => {
  const { hasFullAccess, isLocked } = system.getState();
  const isTablet = Math.min(dock.clientWidth, innerHeight) >= TABLET_SIZE;
  if (dock.clientWidth === 0) return null;

  return {
    hasFullAccess: ports.platform === "android" || hasFullAccess,
    isDeviceLocked: isLocked,
    // Phones draw their own globe under the keyboard.
    needsGlobeKey: isTablet,
    needsHideKey: isTablet && ports.platform === "ios",
    isDark: darkScheme.matches,
    isTablet,
    isLandscape: dock.clientWidth > innerHeight,
  };
};

/** A keyboard host whose other apps are the fields on this page. */
export const createDomHost = (device: Device) => {
  const { platform, clock } = device.ports;
  const sessions = createFakeSessions();
  let current: TextDocument | undefined;
  const { field, begin, notice } = createFakeField(
    {
      read: () => current?.read() ?? { text: "", start: 0, end: 0 },
      splice: (...edit) => current?.splice(...edit),
      submit: () => current?.submit(),
    },
    fieldReporting[platform],
    clock,
  );

  const host: KeyboardHost = {
    ...device.keyboard,
    platform,
    field,
    switchKeyboard: () => device.system.setState({ isKeyboardCurrent: false }),
    openAccessSetting: () => {
      if (platform === "ios") showDevicePanel();
      else {
        showApp(device);
        device.sendLink("jackdaw://full-access");
      }
      return Promise.resolve(true);
    },
    // It comes back when a field gets the focus.
    hideKeyboard: () => {
      document.querySelector<HTMLElement>(":focus")?.blur();
      sessions.show(null);
    },
    onSession: sessions.onSession,
    // A page has no motor, sizes the dock by its content, and needs no control over the globe.
    haptic: () => undefined,
    setHeight: () => undefined,
    placeGlobeKey: () => undefined,
    reportReady: () => undefined,
  };

  /** Opens the keyboard on a field, and anew whenever a phone would. Returns how to close it. */
  const serve = ({ element, traits }: Target, dock: HTMLElement) => {
    current = documentOf(element);
    let circumstances: Circumstances | null = null;

    const open = () => {
      circumstances = circumstancesOf(device, dock);
      sessions.show(
        circumstances && { ...circumstances, traits, context: begin() },
      );
    };
    const openIfChanged = () => {
      if (!shallow(circumstances, circumstancesOf(device, dock))) open();
    };

    const listening = new AbortController();
    const { signal } = listening;
    watchField(element, dock, notice, signal);
    document.addEventListener(
      "focusin",
      ({ target, relatedTarget }) => {
        if (target === element && !isInDock(relatedTarget)) open();
      },
      { signal },
    );
    darkScheme.addEventListener("change", openIfChanged, { signal });
    const sizes = new ResizeObserver(openIfChanged);
    // Not the dock itself, whose height changes as the keyboard opens.
    sizes.observe(dock.parentElement ?? document.body);
    const unsubscribe = device.system.subscribe(openIfChanged);
    // On a phone, a visit to the app's Settings would have closed the keyboard.
    const stopWatching = watchSettings(device.ports.handoff, () => {
      if (document.activeElement !== element) open();
    });
    open();

    return () => {
      listening.abort();
      sizes.disconnect();
      unsubscribe();
      stopWatching();
      sessions.show(null);
    };
  };

  return { host, serve };
};
