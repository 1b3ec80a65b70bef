import { useStore } from "zustand";
import type { Device } from "../device/device";
import { relaunch } from "../page/errands";
import { Choice, Group, SystemToggle } from "./controls";

/** What lets a keyboard read the clipboard. */
const ACCESS = {
  ios: ["hasFullAccess", "Full Access"],
  android: ["isKeyboardCurrent", "Current keyboard"],
} as const;

const switchesOn = (platform: keyof typeof ACCESS) =>
  [
    ["isKeyboardEnabled", "Keyboard enabled"],
    ACCESS[platform],
    ["isLocked", "Locked screen"],
    ["isAirplaneMode", "Airplane mode"],
    ["allowsContacts", "Allow contacts"],
  ] as const;

export const SystemControls = ({ device }: { device: Device }) => (
  <Group title="System">
    {switchesOn(device.ports.platform).map(([name, label]) => (
      <SystemToggle
        key={name}
        label={label}
        system={device.system}
        name={name}
      />
    ))}
    <Choice
      label="On-device model"
      value={useStore(device.system).model}
      options={{ working: "Works", failing: "Fails", missing: "None" }}
      onChange={(model) => device.system.setState({ model })}
    />
    <Choice
      label="Platform"
      value={device.ports.platform}
      options={{ ios: "iOS", android: "Android" }}
      onChange={(platform) => {
        device.system.setState({ platform });
        relaunch();
      }}
    />
  </Group>
);
