import { access } from "./access";

const enable = {
  title: "Enable the keyboard",
  done: "Keyboard enabled",
} as const;
const fullAccess = { title: access.turnOn, done: access.isOn };

export const onboarding = {
  title: "Set up Jackdaw",
  tagline: "Save what you copy, and paste it from your keyboard.",
  skip: "Skip",
  openSettings: "Open Settings",
  notNow: "Not now",
  postponed: "Full Access can wait",
  review: "Review",
  alreadyOn: "It is already on",
  finish: "See your clips",
  ios: {
    enable: {
      ...enable,
      why: "In Settings, tap Keyboards and switch on Jackdaw.",
    },
    access: { ...fullAccess, why: access.ios.why },
  },
  android: {
    enable: {
      ...enable,
      why: "Switch on Jackdaw in the list of keyboards. Android warns that any keyboard could collect what you type. Jackdaw sends none of it anywhere.",
    },
    access: { ...fullAccess, why: access.android.why },
  },
  save: {
    title: "Save your first clip",
    done: "First clip saved",
    why: "Copy some text in any app, then come back and tap Paste.",
  },
} as const;
