import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabRoutes = {
  /** A new `savedAt` starts the list afresh, so that the clip just saved is in view. */
  History: { savedAt: number } | undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The clip opens at the first match of `search`. */
  ClipDetail: { id: string; search?: string };
  EditClip: { id: string; text: string };
  NameClip: { id: string; name: string | null };
  PinOrder: undefined;
  /** `limit` names what the free tier has just refused. */
  Upgrade: { limit: "pins" | "files" } | undefined;
  FullAccess: undefined;
  FaultLog: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<StackRoutes>
>;
