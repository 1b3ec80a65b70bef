import { access } from "./access";
import { app } from "./app";
import { capture } from "./capture";
import { clip } from "./clip";
import { clipDetail } from "./clipDetail";
import { desktop } from "./desktop";
import { faults } from "./faults";
import { finds } from "./finds";
import { history } from "./history";
import { insights } from "./insights";
import { keyboard } from "./keyboard";
import { naming } from "./naming";
import { onboarding } from "./onboarding";
import { pinOrder } from "./pinOrder";
import { settings } from "./settings";
import { sync } from "./sync";
import { tray } from "./tray";
import { upgrade } from "./upgrade";

export const english = {
  access,
  app,
  capture,
  clip,
  clipDetail,
  desktop,
  faults,
  finds,
  history,
  insights,
  keyboard,
  naming,
  onboarding,
  pinOrder,
  settings,
  sync,
  tray,
  upgrade,
};
