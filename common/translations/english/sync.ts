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
    missing:
      "The folder can't be found. Reconnect its drive, or choose it again.",
    wiped:
      "Your cloud was emptied since this device last synced. The clips on this device are safe.",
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
    "A file may be damaged or from a newer Jackdaw. Everything else syncs as usual.",
  late_one: "{{count}} cloud file is on its way",
  late_other: "{{count}} cloud files are on their way",
  lateWhy: "Those clips will show once your cloud has delivered them.",
  wrongClock: "This device's date is wrong",
  wrongClockWhy:
    "Set it right. Until then, times are off and your cloud may refuse to connect.",
  banner: {
    fetching: "Fetching your synced clips…",
    notFetched: "Not synced yet – any clips in your cloud will follow",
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
      reach: "For Android phones and tablets. Tap to choose the account.",
      declined: "Google Drive was not connected",
    },
    folder: {
      title: "A folder you choose",
      reach:
        "The way to join Android, iPhone and desktop with no sign-in. Pick a folder that your file sync already keeps in step.",
      declined: "No folder was chosen",
    },
  },
  unavailable: {
    noPlayServices:
      "Google Drive needs up-to-date Google Play services. You can choose a folder instead",
    notRegistered:
      "This build of Jackdaw is not set up for Google Drive. You can choose a folder instead",
  },
  chosenFolder: "The folder “{{label}}”",
} as const;
