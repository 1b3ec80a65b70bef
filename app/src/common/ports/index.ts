import type { SystemDetector } from "@jackdaw/common/clips/find";
import type { CorePorts } from "@jackdaw/common/core/core";
import type { Summarizer } from "@jackdaw/common/insights/weeklySummary";
import type { Billing } from "@jackdaw/common/purchases/billing";
import type { FaultLog } from "@jackdaw/common/system/faultLog";
import type { TextFolder } from "@jackdaw/common/system/ports";
import type { AppClipboard } from "./clipboard";
import type { DocumentPicker, Images, OnShare, Sharing } from "./files";
import type { KeyboardSetup } from "./keyboardSetup";
import type { Lifecycle, Links, Widgets } from "./system";

/** All that the app needs from outside itself. An entry point builds one set and hands it in. */
export interface AppPorts extends CorePorts {
  platform: "ios" | "android";
  lifecycle: Lifecycle;
  faults: FaultLog;
  /** Shared with the keyboard. */
  handoff: TextFolder;
  /** Its subfolder, for the clips that the app publishes. */
  archive: TextFolder;

  clipboard: AppClipboard;
  keyboardSetup: KeyboardSetup;
  documents: DocumentPicker;
  sharing: Sharing;
  onShare: OnShare;
  images: Images;
  links: Links;
  privacyPolicyUrl: string | null;
  widgets: Widgets;
  /** A light tap that confirms an action. */
  haptic: () => void;

  billing: Billing;
  summarizer: Summarizer;
  detectFinds: SystemDetector;
}
