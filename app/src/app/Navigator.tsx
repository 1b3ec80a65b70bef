import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { LoadingState } from "../common/components/States";
import { useKeyboardSetup } from "../common/hooks/useKeyboardSetup";
import type { StackRoutes } from "../common/routes";
import { useServices } from "../common/services/context";
import { useScheme } from "../common/theme/makeStyles";
import { themes } from "../common/theme/themes";
import { FullAccessScreen } from "../features/Access";
import {
  ClipDetailScreen,
  EditClipScreen,
  NameClipScreen,
} from "../features/ClipDetail";
import { OutsideSaves, PinOrderScreen } from "../features/History";
import { OnboardingScreen } from "../features/Onboarding";
import { AboutScreen, FaultLogScreen } from "../features/Settings";
import { UpgradeScreen } from "../features/Upgrade";
import { sceneLayout } from "./Scene";
import { Tabs } from "./Tabs";

/** At first launch, and at any launch while the keyboard is off. Null until the system has answered. */
const useNeedsOnboarding = () => {
  const { isKnown, isEnabled } = useKeyboardSetup();
  const { isOnboarded } = useStore(useServices().flags);
  return isKnown ? !isOnboarded || !isEnabled : null;
};

const Stack = createNativeStackNavigator<StackRoutes>();

// A browser takes a covered card out of the layout, and its list would lose its size and place.
const presentation = Platform.OS === "web" ? "transparentModal" : "card";

export const Navigator = () => {
  const theme = themes[useScheme()].navigation;
  const needsOnboarding = useNeedsOnboarding();
  if (needsOnboarding === null) return <LoadingState />;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={needsOnboarding ? "Onboarding" : "Tabs"}
        screenLayout={sceneLayout}
        screenOptions={{ headerShown: false, presentation }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ClipDetail" component={ClipDetailScreen} />
        <Stack.Screen name="EditClip" component={EditClipScreen} />
        <Stack.Screen name="NameClip" component={NameClipScreen} />
        <Stack.Screen name="PinOrder" component={PinOrderScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="FullAccess" component={FullAccessScreen} />
        <Stack.Screen name="FaultLog" component={FaultLogScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <OutsideSaves />
    </NavigationContainer>
  );
};
