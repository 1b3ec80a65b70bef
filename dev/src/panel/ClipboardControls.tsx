import { useStore } from "zustand";
import { latest } from "../browser/clipboardWatch";
import { copyFromPasswordManager } from "../device/clipboard";
import type { Device } from "../device/device";
import { Action, Group, Row, SystemToggle } from "./controls";

export const ClipboardControls = ({ device }: { device: Device }) => (
  <Group title="Clipboard">
    <SystemToggle
      label="Allow pasting"
      system={device.system}
      name="allowsPaste"
    />
    <Row title={useStore(latest).marker === "concealed" ? "Copied" : "Secret"}>
      <Action
        label="Copy from a password manager"
        onPress={copyFromPasswordManager}
      />
    </Row>
  </Group>
);
