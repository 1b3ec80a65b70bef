const enable = {
  title: "Enable the keyboard",
  done: "Keyboard enabled",
} as const;
const access = {
  title: "Turn on Full Access",
  done: "Full Access is on",
} as const;

export const onboarding = {
  title: "Set up Jackdaw",
  tagline: "Everything you copy, one tap away in every app.",
  skip: "Skip",
  openSettings: "Open Settings",
  turnOn: "Turn on",
  alreadyOn: "It is already on",
  finish: "See your clips",
  ios: {
    enable: {
      ...enable,
      why: "In Settings, tap Keyboards and switch on Jackdaw.",
    },
    access: {
      ...access,
      why: "The keyboard needs it to show and save your clips. What you type never leaves this device. Without it, the keyboard still types.",
    },
  },
  android: {
    enable: {
      ...enable,
      why: "Switch on Jackdaw in the list of keyboards. Android warns that any keyboard could collect what you type. Jackdaw sends none of it anywhere.",
    },
    access: {
      ...access,
      why: "It lets the keyboard show and save your clips, while Jackdaw is your current keyboard. What you type never leaves this device. Without it, the keyboard still types.",
    },
  },
  save: {
    title: "Save your first clip",
    done: "First clip saved",
    why: "Copy some text in any app, then come back and tap Paste.",
  },
} as const;
