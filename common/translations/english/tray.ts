export const tray = {
  name: "Clip tray",
  title: "Clips",
  newest: "Newest clips",
  results: "Matching clips",
  saveClipboard: "Save clipboard",
  pasteCopied: "Paste copied text",
  paste: "Paste",
  back: "Back to clips",
  details: "Show the whole clip",
  wholeText: "Whole clip",
  previousPage: "Previous page",
  nextPage: "Next page",
  gate: {
    title: "Turn on Full Access to see your clips",
    noFullAccess:
      "Settings › General › Keyboard › Keyboards › Jackdaw › Allow Full Access",
    switchedOff: "Open Jackdaw › Settings › Full Access",
    lockedTitle: "Unlock your device to see your clips",
    locked: "They stay hidden while the screen is locked.",
  },
  empty: {
    strip: "What you save will show here",
    title: "No clips yet",
    body: "Copy something, then tap Save clipboard.",
    privateField: "Nothing is saved from a private field.",
  },
  unreadable: {
    title: "Your clips could not be read",
    body: "Open Jackdaw once to bring them back here.",
    banner: "Open Jackdaw once to see all your clips",
  },
  older: {
    pro: "Older clips are in the Jackdaw app",
    free: "The latest {{count}} clips show here. Older ones are kept",
    search: "Search older clips in the Jackdaw app",
  },
  pasted: {
    copied: "Copied. Hold the text field, then tap Paste",
    locked: "The free tier pastes text and links",
    failed: "Could not paste this clip. Try it from the Jackdaw app",
  },
  pinLimit: "You can pin up to {{count}} clips. Unpin one first",
} as const;
