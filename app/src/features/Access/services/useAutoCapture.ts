import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { useState } from "react";
import { useStore } from "zustand";

/** The setting, and the guide to iOS's paste permission that follows turning it on. */
export const useAutoCapture = () => {
  const { settings, flags, ports } = useServices();
  const { attempt } = useToasts();
  const [showsGuide, setShowsGuide] = useState(false);
  const isOn = useStore(settings).autoCaptureOnOpen;
  const hasPastePrompt = ports.platform === "ios";

  const choose = async (autoCaptureOnOpen: boolean) => {
    await settings.update({ autoCaptureOnOpen });
    setShowsGuide(autoCaptureOnOpen && hasPastePrompt);
    await flags.update({ hasChosenAutoCapture: true });
  };

  return {
    isOn,
    isUndecided: !useStore(flags).hasChosenAutoCapture && !isOn,
    hasPastePrompt,
    showsGuide,
    setShowsGuide,
    choose: (turnsOn: boolean, onDone?: () => void) =>
      attempt(() => choose(turnsOn).then(onDone)),
  };
};
