import { useStore } from "zustand";
import type { Device } from "../device/device";
import { Action, Group, Row, Toggle } from "./controls";

export const SleepControls = ({ device }: { device: Device }) => {
  const { isAsleep, isRefreshRequested } = useStore(device.sleep);

  return (
    <Group title="Background">
      <Toggle
        label="App is asleep"
        value={isAsleep}
        onChange={(isOn) => device.sleep.setState({ isAsleep: isOn })}
      />
      {isAsleep && (
        <Row
          title={
            isRefreshRequested ? "The keyboard has asked" : "Not asked for"
          }
        >
          <Action label="Sync now" onPress={device.runSync} />
        </Row>
      )}
    </Group>
  );
};
