import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import type { TextProblem } from "@jackdaw/common/clips/content";
import { t } from "@jackdaw/common/translations/translate";
import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

/** An edit under way. Every way out of the screen asks first while it holds unsaved text. */
export const useDraft = (id: string, original: string) => {
  const { library, ports } = useServices();
  const { show } = useToasts();
  const navigation = useAppNavigation();
  const [text, setText] = useState(original);
  const [outcome, setOutcome] = useState<
    TextProblem | "failed" | "saved" | null
  >(null);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const isSaved = outcome === "saved";

  usePreventRemove(text !== original && !isSaved, ({ data }) =>
    setExit(data.action),
  );
  useEffect(() => {
    if (!isSaved) return;
    navigation.goBack();
    show(t("clipDetail.editing.saved"));
  }, [isSaved, navigation, show]);

  const store = async () => {
    const result = await library.editText(id, text);
    if (result !== "gone") return result;
    // Another device deleted the clip meanwhile, so what was typed becomes a new one.
    await library.saveText(text);
    return "saved";
  };

  return {
    text,
    problem: isSaved ? null : outcome,
    change: (changed: string) => {
      setText(changed);
      setOutcome(null);
    },
    save: () =>
      void ports.faults
        .watch("app.action", store())
        .then((result) => setOutcome(result ?? "failed")),
    question: exit && {
      discard: () => navigation.dispatch(exit),
      stay: () => setExit(null),
    },
  };
};
