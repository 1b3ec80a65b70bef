export { ClipPane } from "./components/ClipPane";
export { ClipDetailScreen } from "./screens/ClipDetailScreen";
export { EditClipScreen } from "./screens/EditClipScreen";
export { NameClipScreen } from "./screens/NameClipScreen";
