import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { t } from "@jackdaw/common/translations/translate";
import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Once done, the screen closes and the message is a toast. Otherwise it is the field's error. */
interface Outcome {
  isDone: boolean;
  message: string;
}

/** An edit under way. Every way out of the screen asks first while it holds unsaved text. */
export const useDraft = (
  original: string,
  store: (text: string) => Promise<Outcome>,
) => {
  const { faults } = useServices().ports;
  const { show } = useToasts();
  const navigation = useAppNavigation();
  const [text, setText] = useState(original);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const { isDone = false, message = null } = outcome ?? {};

  usePreventRemove(text !== original && !isDone, ({ data }) =>
    setExit(data.action),
  );
  useEffect(() => {
    if (!isDone || message === null) return;
    navigation.goBack();
    show(message);
  }, [isDone, message, navigation, show]);

  const failure = { isDone: false, message: t("clipDetail.editing.failed") };
  return {
    text,
    problem: isDone ? null : message,
    change: (changed: string) => {
      setText(changed);
      setOutcome(null);
    },
    save: (saved: string) =>
      void faults
        .watch("app.action", store(saved))
        .then((result) => setOutcome(result ?? failure)),
    question: exit && {
      discard: () => navigation.dispatch(exit),
      stay: () => setExit(null),
    },
  };
};
