export const history = {
  paste: "Paste",
  addFile: "Add file",
  clearSearch: "Clear search",
  filters: "Show only",
  kinds: { text: "Text", link: "Links", image: "Images", file: "Files" },
  list: "Clip history",
  recent: "Recent",
  results_one: "{{amount}} clip",
  results_other: "{{amount}} clips",
  hidden_one: "{{amount}} older clip saved – unlock all",
  hidden_other: "{{amount}} older clips saved – unlock all",
  hiddenMatches: "{{amount}} more in older clips – unlock all",
  pending: "Pending",
  details: "Details",
  copyHint: "Copies the clip",
  unlockHint: "Locked. Opens Jackdaw Pro",
  empty: "Copy something, then tap Paste",
  emptyHint: "What you save shows up here and in the keyboard.",
  emptyHintWithoutAccess:
    "What you save shows up here. To see it as you type, the keyboard needs Full Access.",
  noMatchHint: "Try fewer words, or just a part of one.",
  failed: "Your clips could not be loaded",
  salvaged: {
    title: "Your history was repaired",
    message_zero:
      "Its file was damaged, and no clip in it could be read. Clips that had synced will return from your cloud.",
    message_one:
      "Its file was damaged, and 1 clip came back from it. Any others that had synced will return from your cloud.",
    message_other:
      "Its file was damaged, and {{amount}} clips came back from it. Any others that had synced will return from your cloud.",
  },
} as const;
