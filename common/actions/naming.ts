import { MAX_NAME_LENGTH } from "../clips/limits";
import { t } from "../translations/translate";

export type NamingOutcome = "done" | "gone" | "nameTooLong";

/** What to tell the user who has named a clip, and whether the field can close. */
export const describeNaming = (outcome: NamingOutcome, typed: string) => ({
  isDone: outcome !== "nameTooLong",
  message: {
    done: t(typed.trim() ? "naming.saved" : "naming.removed"),
    gone: t("clip.gone"),
    nameTooLong: t("naming.tooLong", { limit: MAX_NAME_LENGTH }),
  }[outcome],
});
