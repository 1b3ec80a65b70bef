import type { FaultCode } from "@jackdaw/common/system/faultLog";

export const faults = {
  title: "Fault log",
  description: "What has gone wrong on this device",
  privacy:
    "The log stays on this device, and holds nothing you copied or typed.",
  empty: "Nothing has gone wrong",
  copy: "Copy",
  copied: "Fault log copied",
  heading: "Jackdaw {{version}} fault log ({{system}})",
  inKeyboard: "In the keyboard",
  times_one: "Failed {{age}}",
  times_other: "Failed {{count}} times, last {{age}}",
  dismiss: "Dismiss",
  warning: {
    "inbox.take": {
      title: "Clips from the keyboard are not arriving",
      advice:
        "They wait in the keyboard, and Jackdaw keeps trying. Check your free storage.",
    },
    "handoff.snapshot": {
      title: "New clips are not reaching the keyboard",
      advice:
        "They are safe in History, and Jackdaw keeps trying. Check your free storage.",
    },
    "clip.save": {
      title: "New clips are not being saved",
      advice: "Check your free storage, then copy them again.",
    },
    "clipboard.read": {
      title: "A copy could not be taken from the clipboard",
      advice: "Copy it again. If that fails too, restart Jackdaw.",
    },
    "sync.apply": {
      title: "Clips from your other devices are not arriving",
      advice:
        "They wait in your cloud, and Jackdaw keeps trying. Check your free storage.",
    },
    "inbox.damaged": {
      title: "A change made in the keyboard was lost",
      advice:
        "Its file was damaged. Check the clips that you last saved, pinned or deleted there.",
    },
  },
  step: {
    "app.action": "Doing what you asked",
    "app.background": "Syncing in the background",
    "app.start": "Opening your clips",
    "clipboard.read": "Taking a copy from the clipboard",
    "clipboard.note": "Noting which copy was saved",
    "clipboard.watch": "Watching for new copies",
    "clip.save": "Saving a clip",
    "database.damaged": "Reading the history’s file",
    "database.upkeep": "Tidying the history",
    "database.vacuum": "Freeing the space of deleted clips",
    "finds.scan": "Looking for Clip Finds",
    "finds.detector": "Asking the system for Clip Finds",
    "handoff.settings": "Passing settings to the keyboard",
    "handoff.status": "Passing the keyboard’s status to the app",
    "handoff.snapshot": "Passing clips to the keyboard",
    "inbox.compact": "Tidying the keyboard’s changes",
    "inbox.damaged": "Reading a change made in the keyboard",
    "inbox.take": "Taking in clips from the keyboard",
    "inbox.write": "Pinning or deleting a clip",
    "keyboard.contacts": "Reading names from contacts",
    "keyboard.counts": "Storing typing counts",
    "keyboard.dictionary": "Reading the dictionary",
    "keyboard.emoji": "Loading the emoji",
    "keyboard.learning": "Keeping learned words and recent emoji",
    "liveActivity.renew": "Renewing the Live Activity",
    "picker.request": "Answering the picker",
    "preferences.write": "Storing a setting",
    "purchases.acknowledge": "Confirming your purchase to the store",
    "purchases.store": "Asking the app store",
    "screen.draw": "Drawing a screen",
    "screen.load": "Loading a screen",
    "share.take": "Saving from the share sheet",
    "summary.make": "Writing the weekly summary",
    "sync.cycle": "Syncing with your cloud",
    "sync.read": "Reading a cloud file",
    "sync.apply": "Storing changes from other devices",
    "sync.transfer": "Syncing images and files",
    "sync.mark": "Marking clips as not synced",
    "thumbnail.draw": "Drawing a thumbnail",
    "tray.paste": "Pasting a clip",
    "tray.read": "Reading clips for the tray",
  } satisfies Record<FaultCode, string>,
} as const;
