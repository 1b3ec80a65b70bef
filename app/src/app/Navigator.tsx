import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Platform } from "react-native";
import { LoadingState } from "../common/components/States";
import type { StackRoutes } from "../common/routes";
import { useScheme } from "../common/theme/makeStyles";
import { themes } from "../common/theme/themes";
import { ClipDetailScreen, EditClipScreen } from "../features/ClipDetail";
import { SaveLinkListener } from "../features/History";
import { OnboardingScreen, useNeedsOnboarding } from "../features/Onboarding";
import { AboutScreen } from "../features/Settings";
import { UpgradeScreen } from "../features/Upgrade";
import { sceneLayout } from "./Scene";
import { Tabs } from "./Tabs";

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
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <SaveLinkListener />
    </NavigationContainer>
  );
};
