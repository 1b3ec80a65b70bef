import { createRequiredContext } from "./createRequiredContext";

/** Whether the app's own pane, which may be narrower than the screen, has room for two columns. */
export const [IsWideContext, useIsWide] =
  createRequiredContext<boolean>("Width");
