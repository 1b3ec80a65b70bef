import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { TabRoutes } from "../common/routes";
import { HistoryScreen } from "../features/History";
import { InsightsScreen } from "../features/Insights";
import { SettingsScreen } from "../features/Settings";
import { sceneLayout } from "./Scene";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export const Tabs = () => (
  <Tab.Navigator
    screenLayout={sceneLayout}
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar {...props} />}
  >
    <Tab.Screen name="History" component={HistoryScreen} />
    <Tab.Screen name="Insights" component={InsightsScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);
