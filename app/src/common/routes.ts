import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabRoutes = Record<"History" | "Insights" | "Settings", undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ClipDetail: { id: string };
  EditClip: { id: string };
  Upgrade: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<StackRoutes>
>;
