export { PasteButton } from "./components/PasteButton";
export { OutsideSaves } from "./components/OutsideSaves";
export { HistoryScreen } from "./screens/HistoryScreen";
export { PinOrderScreen } from "./screens/PinOrderScreen";
