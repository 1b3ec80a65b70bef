import type { Faults } from "@jackdaw/common/system/faultLog";
import {
  requestSchemas,
  type PageEvents,
  type RequestName,
  type Requests,
} from "@jackdaw/desktop/src/contracts/messages";
import { createBirpc } from "birpc";
import type { PickerWindow } from "../platform/platform";

/** Answers the page's requests, each checked against its schema. Returns the page's listeners. */
export const connectPage = (
  window: PickerWindow,
  requests: Requests,
  faults: Faults,
): PageEvents =>
  createBirpc<PageEvents, Requests>(requests, {
    post: window.send,
    on: window.onMessage,
    serialize: JSON.stringify,
    deserialize: JSON.parse,
    eventNames: ["paneChanged", "clipsChanged", "statusChanged"],
    resolver: (name, handle) => (input) =>
      handle(requestSchemas[name as RequestName].parse(input)),
    onFunctionError: () => faults.record("picker.request"),
  });
