import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { t } from "@jackdaw/common/translations/translate";

/** Adds to a feature's description that it needs Full Access, unless that is known to be on. */
export const useNeedsAccessNote = (description: string) =>
  useKeyboardSetup().hasAccess
    ? description
    : t("access.needed", { description });
