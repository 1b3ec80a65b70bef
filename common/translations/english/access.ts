export const access = {
  title: "Full Access",
  turnOn: "Turn on Full Access",
  isOn: "Full Access is on",
  gives: "The keyboard can show and save your clips.",
  needed: "{{description}}. Needs Full Access",
  learnMore: "About Full Access",
  done: "Done",
  ios: {
    why: "The keyboard needs it to show and save your clips. Without it, the keyboard still types.",
    grant: "Open Settings",
  },
  android: {
    why: "It lets Jackdaw show and save your clips while it is your current keyboard. Without it, the keyboard still types.",
    grant: "Turn on",
  },
  path: "In Settings, tap Keyboards › Allow Full Access",
  warning: {
    title: "iOS will warn you",
    body: "It says that Full Access lets the developer “transmit anything you type”. It says so for every keyboard.",
  },
  promise: {
    title: "Jackdaw sends nothing you type",
    body: "The keyboard makes no network request, and we have no server. What you type never leaves this device.",
  },
  without: {
    title: "Works without it",
    first: "Typing and swiping",
    second: "Auto-correct",
    third: "Emoji",
  },
  with: {
    title: "Needs it",
    first: "Pasting your clips",
    second: "Saving from the keys",
    third: "Insights and haptics",
  },
  autoCapture: {
    offer: "Save copies without opening Jackdaw?",
    how: "Auto-capture saves your latest copy whenever the keyboard opens, unless it looks like a password.",
    howIfUnsure:
      "With Full Access, auto-capture saves your latest copy whenever the keyboard opens.",
    accept: "Turn on auto-capture",
    decline: "No thanks",
    isOn: "Auto-capture is on",
  },
  pasting: {
    title: "Stop the paste prompts",
    message:
      "Auto-capture is on, but iOS will ask about every new copy until you allow pasting for good.",
    first: "Open Jackdaw’s page in Settings",
    second: "Tap Paste from Other Apps",
    third: "Choose Allow",
    note: "That row appears once iOS has asked for the first time.",
    later: "Later",
    row: "Paste from Other Apps › Allow",
    rowHint: "Stops iOS from asking about every copy",
  },
} as const;
