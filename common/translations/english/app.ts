export const app = {
  promise: "No account. No ads. No tracking.",
  tabs: { History: "History", Insights: "Insights", Settings: "Settings" },
  loading: "Loading",
  retry: "Try again",
  back: "Back",
  cancel: "Cancel",
  ok: "OK",
  failed: "That did not work. Check your free storage and try again",
  settingsFailed: "Could not open the system settings",
  crash: {
    title: "Something went wrong",
    message: "Your clips are safe.",
  },
  unopened: {
    title: "Jackdaw could not open your clips",
    message: "Nothing was changed. Check your free storage and try again.",
  },
  newer: {
    title: "Update Jackdaw to see your clips",
    message:
      "They were saved by a newer version, and are kept just as they are.",
  },
  clip: {
    copy: "Copy",
    copied: "Copied",
    copyFailed: "Could not copy. Try again",
    tooLongForAndroid:
      "Android passes at most 1 MB between apps. Paste this clip from the keyboard",
  },
} as const;
