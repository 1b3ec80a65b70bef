export const desktop = {
  name: "Jackdaw",
  deviceName: "Desktop",
  showClips: "Show clips",
  quit: "Quit Jackdaw",
  start: {
    running: "Jackdaw is running. Press {{shortcut}} to see your clips.",
    withoutShortcut:
      "Jackdaw is running, but another app uses {{shortcut}}. Choose another shortcut in Settings.",
    withCommand:
      "Jackdaw is running. To see your clips, bind a key to: {{command}}",
    alreadyRunning: "Jackdaw is already running, and shows your clips now.",
    failed: "Jackdaw cannot run. {{reason}}",
    noDisplay:
      "It needs a desktop session with X11, XWayland or Wayland’s data-control protocol, and found none.",
    noWebKit:
      "It needs WebKitGTK 4.1. On Debian or Ubuntu, install libwebkit2gtk-4.1-0.",
    noWebView2:
      "It needs Microsoft’s WebView2 Runtime and Visual C++ Redistributable.",
    noRoom: "The disk is full. Jackdaw starts as soon as there is room.",
  },
  welcome: {
    title: "Jackdaw keeps what you copy",
    message:
      "It saves while it runs in the background, and leaves passwords out.",
    done: "Done",
  },
  preview: {
    title: "Selected clip",
    show: "Show",
    part: "Part {{part, number}} of {{parts, number}}",
    previous: "Previous part",
    next: "Next part",
    source: "Copied in {{app}}",
    links: "Links and phone numbers",
    notOpened: "No app on this computer opens that",
  },
  skipped: {
    excludedApp: "Not saved: it was copied in an app that you never save from",
    folder: "Not saved: a folder. Copy the files in it instead",
    refused: "Not saved: something that you copied could not be read",
  },
  excluded: {
    title: "Apps to never save from",
    hint: "To add one, open the picker from that app and come here. Known password managers are always left out.",
    unknown:
      "This desktop does not tell Jackdaw which app you were in. To leave its copies out, pause capture.",
    listed: "Never saved from",
    current: "The app you were just in",
    add: "Never save from this app",
    added: "Nothing copied in {{app}} is saved from now on",
    remove: "Remove",
  },
  list: {
    loading: "Loading your clips…",
    empty: "Nothing copied yet",
    emptyHint: "Copy something in any app, and it appears here.",
    locked: "Needs Pro",
    onlyOlder: "Nothing among your latest clips",
    unlock: "{{note}} with Pro on your phone",
  },
  hint: {
    move: "Move",
    paste: "Paste",
    copy: "Copy",
    scroll: "Scroll clip",
    close: "Close",
  },
  paste: {
    noWindow: "Copied. There is no window to paste into.",
    notPermitted: "Copied. The system did not let Jackdaw paste.",
    needsAccessibility:
      "Copied. To let Jackdaw paste, allow it under Privacy & Security › Accessibility.",
    onlyCopied: "Copied. On this desktop, you paste it yourself.",
    keyHeld: "Copied, but not pasted while a key was held down.",
    notHereYet: "That file has not arrived yet. Try again once it has synced.",
    gone: "That clip has been deleted.",
    needsPro: "Images and files need Pro. Get it in Jackdaw on your phone.",
  },
  pinLimit: "You can pin {{count}} clips. For more, get Pro on your phone.",
  notice: {
    shortcutTaken: "Another app uses {{shortcut}}",
    chooseAnother: "Choose another",
    paused: "Capture is paused",
    resume: "Resume",
    details: "Details",
    erased:
      "A copy was erased as a password, because it was cleared from the clipboard within a minute",
    waiting_one:
      "A copy is waiting to be saved. Free some storage before you quit Jackdaw",
    waiting_other:
      "{{count, number}} copies are waiting to be saved. Free some storage before you quit Jackdaw",
  },
  settings: {
    title: "Settings",
    shortcut: "Shortcut",
    shortcutHint: "Opens this picker from any app.",
    changeShortcut: "Change shortcut, now {{shortcut}}",
    pressShortcut: "Press the new keys",
    shortcutRule:
      "Hold two of Ctrl, Alt, Shift and {{meta}}, and press a letter.",
    commandHint:
      "On Wayland, only your desktop can set a shortcut. In its keyboard settings, bind a key to this command.",
    copyCommand: "Copy command",
    commandCopied: "Command copied",
    login: "Start at login",
    loginHint: "So that no copy is missed after a restart.",
    loginHintOnWayland:
      "So that no copy is missed after a restart. With sway or Hyprland, run the command from your config instead.",
    pause: "Pause capture",
    pauseHint: "Nothing you copy is saved while this is on.",
    syncing: "Your clips and pins are the same on all your devices.",
    waiting: "Your changes wait on this device.",
    folder: "Sync folder",
    folderHint: "Any folder that your cloud drive keeps in step.",
    chooseFolder: "Choose…",
    folderDialog: "Choose a folder for Jackdaw to sync through",
    clearHint:
      "Deletes the clips on this computer, and their copies wherever you sync.",
    clearStart: "Clear…",
    clearWarning: "This cannot be undone.",
    keepPins: "Keep pins",
    pro: "Jackdaw Pro is active",
    proHint: "Full history, images, files and unlimited pins.",
    free: "Jackdaw Pro is not active",
    freeHint:
      "It adds the full history, images, files and unlimited pins. Buy it once in Jackdaw on your phone, then sync both through the same folder.",
  },
} as const;
