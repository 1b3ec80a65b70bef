import { keyboard, listen } from "@jackdaw/app/native/modules/keyboard";
import type { FieldReport } from "@jackdaw/app/native/modules/keyboard/reports";
import type { Subscribe } from "@jackdaw/common/system/signal";
import { palettes } from "@jackdaw/common/theme/palette";
import type { Session } from "@jackdaw/keyboard/src/contracts/session";
import { androidTraits } from "./androidTraits";
import { toContext } from "./field";
import { asksForDark, iosTraits } from "./iosTraits";

const toFacts = (report: FieldReport): Omit<Session, "context"> => {
  const { isDeviceLocked, needsGlobeKey, isDark, isTablet, isLandscape } =
    report;
  const device = { isDeviceLocked, needsGlobeKey, isTablet, isLandscape };
  return report.platform === "ios"
    ? {
        ...device,
        traits: iosTraits(report),
        hasFullAccess: report.hasFullAccess,
        needsHideKey: isTablet,
        isDark: asksForDark(report) ?? isDark,
      }
    : {
        ...device,
        traits: androidTraits(report),
        hasFullAccess: true,
        needsHideKey: false,
        isDark,
      };
};

/** The hosts report whenever something may have changed. Only a real change starts a session. */
export const onSession: Subscribe<Session | null> = (listener) => {
  let lastFacts: string | null = null;
  let revealing: ReturnType<typeof setTimeout> | undefined;

  const stopFields = listen("onField", (report) => {
    const facts = toFacts(report);
    if (JSON.stringify(facts) === lastFacts) return;
    lastFacts = JSON.stringify(facts);
    if (report.platform === "android")
      keyboard.paintEdges(
        palettes[facts.isDark ? "dark" : "light"].keyboard,
        facts.isDark,
      );
    listener({ ...facts, context: toContext(report.text) });
    clearTimeout(revealing);
    // React Native sends the new session's frame to the screen only when this task ends.
    if (report.platform === "ios")
      revealing = setTimeout(() => keyboard.reveal(), 0);
  });
  const stopHiding = listen("onHidden", () => {
    lastFacts = null;
    clearTimeout(revealing);
    listener(null);
  });

  keyboard.requestField();
  return () => {
    stopFields();
    stopHiding();
    clearTimeout(revealing);
  };
};
