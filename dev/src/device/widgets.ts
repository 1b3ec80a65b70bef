import type { Widgets } from "@jackdaw/app/src/common/ports/system";
import { createStore } from "zustand";
import type { SystemState } from "./system";

interface HomeScreen {
  insights: Parameters<Widgets["showInsights"]>[0] | null;
  hasLiveActivity: boolean;
}

/** Keeps what the app hands to its widgets, for the Device panel to show. */
export const createWidgets = (platform: SystemState["platform"]) => {
  const homeScreen = createStore<HomeScreen>(() => ({
    insights: null,
    hasLiveActivity: false,
  }));
  const show = (change: Partial<HomeScreen>) => {
    homeScreen.setState(change);
    return Promise.resolve();
  };
  const setLiveActivity = (hasLiveActivity: boolean) =>
    show({ hasLiveActivity }).then(() => true);

  const widgets: Widgets = {
    showInsights: (insights) => show({ insights }),
    setLiveActivity: platform === "ios" ? setLiveActivity : undefined,
  };
  return { widgets, homeScreen };
};
