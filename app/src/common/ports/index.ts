import type { DatabaseFile } from "@jackdaw/common/database/driver";
import type { SystemDetector } from "@jackdaw/common/finds/find";
import type { Summarizer } from "@jackdaw/common/insights/summarizer";
import type { Billing, PurchaseTrust } from "@jackdaw/common/purchases/billing";
import type { CloudPlace } from "@jackdaw/common/sync/cloudPlace";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Crypto } from "@jackdaw/common/system/crypto";
import type { Folder, TextFolder } from "@jackdaw/common/system/folder";
import type { Network } from "@jackdaw/common/system/network";
import type { Preferences } from "@jackdaw/common/system/preferences";
import type { AppClipboard } from "./clipboard";
import type { DocumentPicker, Images, Sharing } from "./files";
import type { KeyboardSetup } from "./keyboardSetup";
import type { Lifecycle, Links, Widgets } from "./system";

/** All that the app needs from outside itself. An entry point builds one set and hands it in. */
export interface AppPorts {
  platform: "ios" | "android";
  /** Shown as the source of the clips saved here. */
  deviceName: string;
  clock: Clock;
  crypto: Crypto;
  lifecycle: Lifecycle;
  network: Network;

  databaseFile: DatabaseFile;
  preferences: Preferences;
  assets: Folder;
  /** Shared with the keyboard. */
  handoff: TextFolder;
  /** Left out of backups, so that a restored copy never passes for this device. */
  deviceOnly: TextFolder;

  clipboard: AppClipboard;
  keyboardSetup: KeyboardSetup;
  documents: DocumentPicker;
  sharing: Sharing;
  images: Images;
  links: Links;
  widgets: Widgets;
  /** A light tap that confirms an action. */
  haptic: () => void;

  /** The first is the default. */
  cloudPlaces: CloudPlace[];
  billing: Billing;
  purchaseTrust: PurchaseTrust;
  summarizer: Summarizer;
  detectFinds: SystemDetector;
}
