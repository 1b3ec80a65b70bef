// The keyboard has no memory for an icon font, so the few icons that it uses become small PNG masks.
import { writeFile } from "node:fs/promises";
import * as mdi from "@mdi/js";
import sharp from "sharp";

/** 24 points on the sharpest screens. */
const PIXELS = 72;

const PATHS = {
  shift: mdi.mdiAppleKeyboardShift,
  capsLock: mdi.mdiAppleKeyboardCaps,
  backspace: mdi.mdiBackspaceOutline,
  globe: mdi.mdiWeb,
  hide: mdi.mdiKeyboardCloseOutline,
  newline: mdi.mdiKeyboardReturn,
  send: mdi.mdiSend,
  search: mdi.mdiMagnify,
  go: mdi.mdiArrowRight,
  next: mdi.mdiKeyboardTab,
  done: mdi.mdiCheck,

  clips: mdi.mdiClipboardTextOutline,
  keys: mdi.mdiKeyboardOutline,
  paste: mdi.mdiContentPaste,
  plus: mdi.mdiPlus,
  back: mdi.mdiArrowLeft,
  close: mdi.mdiClose,
  lock: mdi.mdiLockOutline,
  pinned: mdi.mdiPin,
  pin: mdi.mdiPinOutline,
  unpin: mdi.mdiPinOffOutline,
  delete: mdi.mdiTrashCanOutline,
  image: mdi.mdiImageOutline,
  file: mdi.mdiFileOutline,
  undo: mdi.mdiUndo,
  link: mdi.mdiLinkVariant,
  address: mdi.mdiMapMarkerOutline,
  code: mdi.mdiNumeric,
  date: mdi.mdiCalendarOutline,
  plan: mdi.mdiCalendarCheckOutline,
  alert: mdi.mdiAlertCircleOutline,

  recent: mdi.mdiClockOutline,
  smileys: mdi.mdiEmoticonOutline,
  people: mdi.mdiHandWaveOutline,
  nature: mdi.mdiPawOutline,
  food: mdi.mdiFoodAppleOutline,
  travel: mdi.mdiCarOutline,
  activities: mdi.mdiSoccer,
  objects: mdi.mdiLightbulbOutline,
  symbols: mdi.mdiHeartOutline,
  flags: mdi.mdiFlagOutline,
};

const draw = async ([name, path]: [string, string]) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PIXELS}" height="${PIXELS}" viewBox="0 0 24 24"><path d="${path}"/></svg>`;
  const png = await sharp(Buffer.from(svg))
    .png({ palette: true, colours: 16, dither: 0 })
    .toBuffer();
  return [name, `data:image/png;base64,${png.toString("base64")}`] as const;
};

void Promise.all(Object.entries(PATHS).map(draw)).then((icons) =>
  writeFile(
    "keyboard/src/ui/parts/icons.json",
    `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`,
  ),
);
