export const sync = {
  title: "Sync",
  switch: "Sync my clips",
  off: "Clips stay on this device.",
  starting: "Syncing…",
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
  retry: "Try again now",
  skipped_one: "{{count}} cloud file skipped",
  skipped_other: "{{count}} cloud files skipped",
  skippedWhy:
    "A file may be damaged, still on its way, or from a newer Jackdaw. Everything else syncs as usual.",
  banner: {
    localOnly: "Clips stay on this device – set up sync",
    wiped: "Sync paused – your cloud was emptied",
    foreign: "Sync paused – this is a different cloud",
  },
  place: {
    icloud: {
      title: "iCloud",
      reach: "For iPhone and iPad.",
      declined:
        "Sign in to iCloud and turn on iCloud Drive in the Settings app",
    },
    googleDrive: {
      title: "Google Drive",
      reach: "For Android phones and tablets.",
      declined: "Google Drive was not connected",
    },
    folder: {
      title: "A folder you choose",
      reach:
        "The way to join Android, iPhone and desktop with no sign-in. Pick a folder that your file sync already keeps in step.",
      declined: "No folder was chosen",
    },
  },
  chosenFolder: "The folder “{{label}}”",
} as const;
