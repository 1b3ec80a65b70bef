import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

export type StepState = "ahead" | "current" | "done" | "postponed";

export type Progress = ReturnType<typeof useProgress>;

const useHasClips = () => {
  const { library } = useServices();
  const { data } = useQuery({
    queryKey: [CLIPS_KEY, "count"],
    queryFn: () => library.count(),
  });
  return data !== undefined && data.visible + data.hidden > 0;
};

/** Where each of the three steps stands. */
export const useProgress = () => {
  const { isEnabled, hasAccess } = useKeyboardSetup();
  const hasClips = useHasClips();
  // Where iOS will not say whether Full Access is on, the user's word has to do.
  const [answer, answerAccess] = useState<"alreadyOn" | "notNow" | null>(null);

  const accessState = (): StepState => {
    if (!isEnabled) return "ahead";
    if (hasAccess ?? answer === "alreadyOn") return "done";
    return answer === "notNow" ? "postponed" : "current";
  };
  const enable: StepState = isEnabled ? "done" : "current";
  const access = accessState();
  const isAtLastStep = access === "done" || access === "postponed";
  const unsaved: StepState = isAtLastStep ? "current" : "ahead";
  const save: StepState = hasClips ? "done" : unsaved;

  return {
    enable,
    access,
    save,
    isFinished: isAtLastStep && hasClips,
    answerAccess,
  };
};
