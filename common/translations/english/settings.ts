export const settings = {
  sections: {
    clips: "Clips",
    typing: "Typing",
    learning: "Learning",
    privacy: "Privacy",
    credits: "Credits",
    licenses: "Licenses",
  },
  pro: {
    title: "Jackdaw Pro",
    offer: "Unlock your full history, or restore a purchase",
    owned: "Unlocked. Thank you",
  },
  setup: {
    enable: "The keyboard is off – enable it",
    ios: "Turn on Full Access to use clips in the keyboard",
    unknown: "No clips in the keyboard? It needs Full Access",
    android: "To use clips as you type, choose Jackdaw and turn on Full Access",
  },
  try: {
    label: "Try the keyboard",
    placeholder: "Type here, with Jackdaw as your keyboard",
  },

  androidFullAccess: {
    title: "Full Access",
    description:
      "Let the keyboard show and save clips. Without it, it still types",
  },
  autoCaptureOnOpen: {
    title: "Auto-capture on open",
    description: "Save the clipboard each time the keyboard opens",
  },
  saveEveryCopy: {
    title: "Save every copy",
    description:
      "Save texts and links as you copy them. Needs Full Access, with Jackdaw as your keyboard",
  },
  autoCorrect: {
    title: "Auto-correct",
    description: "Fix typos. Backspace undoes a fix",
  },
  autoCap: {
    title: "Auto-capitalize",
    description: "Start each sentence with a capital",
  },
  periodShortcut: {
    title: "Period shortcut",
    description: "Tap space twice for a period",
  },
  swipe: {
    title: "Swipe typing",
    description: "Slide across the letters of a word",
  },
  haptics: {
    title: "Haptics",
    description: "Feel a light tick as you type and move the cursor",
  },
  adaptive: {
    title: "Adaptive typing",
    description: "Learn where you touch each key",
  },
  learnContacts: {
    title: "Learn from contacts",
    description: "Suggest the names of people you know",
    denied:
      "Jackdaw may not read your contacts. Allow it in the system settings, then try again.",
  },
  liveActivity: {
    title: "Live Activity",
    description: "Keep a quick-save button on the Lock Screen",
    refused: "Allow Live Activities for Jackdaw in the system settings first",
  },
  reset: {
    title: "Reset learned words",
    question: "Reset learned words?",
    message: "The keyboard will forget what it has learned from your typing.",
    confirm: "Reset",
    done: "Learned words reset",
  },
  clear: {
    title: "Clear history",
    question: "Clear history?",
    message:
      "This erases the clips on this device, hidden ones too, and their copies wherever you sync. Clips that have not arrived here yet stay. It cannot be undone.",
    everything: "Everything",
    keepPins: "Keep pinned clips",
    confirm: "Clear",
    done: "History cleared",
  },

  about: {
    title: "About",
    description: "Privacy and credits",
    version: "Jackdaw {{version}}",
    policy: "Privacy policy",
  },
  privacy: {
    clips: {
      title: "Your clips stay yours",
      description:
        "They are kept on your devices and in your own cloud storage. Jackdaw has no server, so we never see them.",
    },
    typing: {
      title: "What you type stays here",
      description:
        "The keyboard makes no network request, and learned words never leave this device. Insights count how you type, and never what.",
    },
    passwords: {
      title: "Passwords are not saved",
      description:
        "Jackdaw skips what a password manager marks as secret, and text that looks like a password, a key or a card number. A plain word with no label cannot be told from other text.",
    },
    tracking: {
      title: "No account, ads or tracking",
      description:
        "There is nothing to sign up for, and nothing is reported about how you use the app.",
    },
  },
  credits: {
    phrases: {
      title: "CMU Sphinx US English language model",
      description: "Word pairs and frequencies. BSD 2-Clause License",
    },
    spelling: {
      title: "SCOWL and CSpell dictionaries",
      description:
        "Spellings. © Kevin Atkinson and Street Side Software. SCOWL and MIT Licenses",
    },
    ranks: {
      title: "popular-english-words",
      description: "Word ranks. ISC License",
    },
    offensive: {
      title: "naughty-words",
      description: "Words never to suggest. © Shutterstock. CC BY 4.0",
    },
    emoji: {
      title: "Emojibase",
      description: "Emoji names and keywords. © Miles Johnson. MIT License",
    },
    icons: {
      title: "Material Design Icons",
      description: "© Pictogrammers. Apache License 2.0",
    },
  },
} as const;
