export { FaultBanner } from "./components/FaultWarning";
export { AboutScreen } from "./screens/AboutScreen";
export { FaultLogScreen } from "./screens/FaultLogScreen";
export { SettingsScreen } from "./screens/SettingsScreen";
