export const sync = {
  title: "Sync",
  switch: "Sync my clips",
  off: "Clips stay on this device.",
  starting: "Checking…",
  lastSynced: "Last synced {{age}}",
  neverSynced: "Not synced yet",
  localOnly: {
    icloud: "Clips stay on this device. Sign in to iCloud to sync them.",
    googleDrive:
      "Clips stay on this device. Connect Google Drive to sync them.",
    folder: "Clips stay on this device. Choose a folder to sync them.",
  },
  paused: "Sync paused",
  reason: {
    offline: "You are offline. Your changes will be sent when you reconnect.",
    unreachable: "Your cloud can't be reached. Jackdaw will keep trying.",
    refused: "Your cloud refused access. Check that Jackdaw may still use it.",
    full: "There is no space left. Free some up and sync will carry on.",
    wiped:
      "Jackdaw's files are gone from your cloud. The clips on this device are safe.",
    foreign:
      "This is not the cloud that this device synced with before. It may belong to another account.",
  },
  accept: {
    wiped: "Upload my clips again",
    foreign: "Merge my clips with it",
  },
  skipped_one: "{{count}} file in your cloud can't be read and was skipped.",
  skipped_other:
    "{{count}} files in your cloud can't be read and were skipped.",
} as const;
