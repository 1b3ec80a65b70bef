import { t } from "@jackdaw/common/translations/translate";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import type { SetupStep } from "../ports/keyboardSetup";
import { useServices } from "../services/context";
import { useToasts } from "../services/toasts";

/** How far the keyboard is set up. It is asked again whenever the user comes back to the app. */
export const useKeyboardSetup = () => {
  const { ports, settings, handoff, startedAt } = useServices();
  const { keyboardSetup, lifecycle, platform } = ports;
  const { attempt } = useToasts();
  const isGateOpen = useStore(settings).androidFullAccess || platform === "ios";
  // iOS ends the app whenever Full Access is switched, so a keyboard that had it since then still has.
  const wasSeenWithAccess = useStore(
    handoff.keyboard,
    ({ seenAt }) => (seenAt ?? 0) > startedAt,
  );
  const { data, isFetched, refetch } = useQuery({
    queryKey: ["keyboardStatus"],
    queryFn: keyboardSetup.status,
  });
  useEffect(
    () => lifecycle.onChange(() => void refetch()),
    [lifecycle, refetch],
  );

  const open = (step: SetupStep) =>
    attempt(() => keyboardSetup.openSettings(step), t("app.settingsFailed"));
  const grantAccess = async () => {
    if (!isGateOpen) await settings.update({ androidFullAccess: true });
    if (!data?.hasAccess)
      await keyboardSetup.openSettings(data?.isEnabled ? "access" : "enable");
  };

  return {
    isKnown: isFetched,
    isEnabled: data?.isEnabled ?? false,
    /** Null when iOS will not say. */
    hasAccess:
      data && isGateOpen
        ? (data.hasAccess ?? (wasSeenWithAccess || null))
        : false,
    enable: () => open("enable"),
    allowPasting: () => open("paste"),
    grantAccess: () => attempt(grantAccess, t("app.settingsFailed")),
  };
};
