export { UpgradeScreen } from "./screens/UpgradeScreen";
