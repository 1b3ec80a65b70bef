export { AboutScreen } from "./screens/AboutScreen";
export { SettingsScreen } from "./screens/SettingsScreen";
export { useLiveActivityRenewal } from "./services/useLiveActivityRenewal";
