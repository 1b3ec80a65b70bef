import { LOW_LAYOUT } from "@jackdaw/common/theme/metrics";
import { useWindowDimensions } from "react-native";
import { createRequiredContext } from "./createRequiredContext";

/** Whether the app's own pane, which may be narrower than the screen, has room for two columns. */
export const [IsWideContext, useIsWide] =
  createRequiredContext<boolean>("Width");

export const useIsLow = () => useWindowDimensions().height < LOW_LAYOUT;
