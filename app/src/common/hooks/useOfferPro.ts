import { NavigationContainerRefContext } from "@react-navigation/native";
import { use } from "react";
import { useAppNavigation, type StackRoutes } from "../routes";
import { useServices } from "../services/context";

type Limit = NonNullable<StackRoutes["Upgrade"]>["limit"];

/** Opens Upgrade. If the user leaves it with Pro, what the free tier refused is finished. */
export const useOfferPro = () => {
  const { isPro } = useServices();
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext);

  return (limit: Limit, finish: () => void) => {
    navigation.navigate("Upgrade", { limit });
    const stop = container?.addListener("state", () => {
      if (container.getCurrentRoute()?.name === "Upgrade") return;
      stop?.();
      if (isPro()) finish();
    });
  };
};
