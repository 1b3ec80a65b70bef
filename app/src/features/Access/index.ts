export { AccessFacts } from "./components/AccessFacts";
export { AutoCaptureOffer } from "./components/AutoCaptureOffer";
export { AutoCaptureSwitch } from "./components/AutoCaptureSwitch";
export { GrantButton } from "./components/GrantButton";
export { FullAccessScreen } from "./screens/FullAccessScreen";
export { useNeedsAccessNote } from "./services/useNeedsAccessNote";
