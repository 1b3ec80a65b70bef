export const app = {
  loading: "Loading",
  retry: "Try again",
  back: "Back",
  cancel: "Cancel",
} as const;
