export { InsightsScreen } from "./screens/InsightsScreen";
