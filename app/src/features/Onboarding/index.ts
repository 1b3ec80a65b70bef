export { OnboardingScreen } from "./screens/OnboardingScreen";
export { useNeedsOnboarding } from "./services/useNeedsOnboarding";
