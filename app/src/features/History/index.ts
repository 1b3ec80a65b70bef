export { PasteButton } from "./components/PasteButton";
export { SaveLinkListener } from "./components/SaveLinkListener";
export { HistoryScreen } from "./screens/HistoryScreen";
