import { useEffect } from "react";
import { useAppNavigation } from "../routes";
import { useToasts } from "../services/toasts";
import { Screen, type ScreenProps } from "./Screen";

/** A screen that opens over another, and leads back to it. */
export const SubScreen = (props: Omit<ScreenProps, "onBack">) => {
  const navigation = useAppNavigation();
  const { dismissNews } = useToasts();
  // An earlier "Clip pinned" would read as news of whatever opened this screen.
  useEffect(dismissNews, [dismissNews]);

  return <Screen {...props} onBack={() => navigation.goBack()} />;
};
