import { useStore } from "zustand";
import {
  Action,
  Choice,
  Group,
  Row,
  SystemToggle,
  Toggle,
} from "../panel/controls";
import { cloud, switchAccount } from "./cloud";
import { switchTablet, useTablet } from "./tablet";

const STATES = {
  working: "Working",
  slow: "Slow",
  unreachable: "Unreachable",
  refusing: "Refusing",
  full: "Full",
  signedOut: "Signed out",
};

export const CloudControls = () => {
  const { state } = useStore(cloud.controls);
  const tablet = useTablet();

  return (
    <Group title="Cloud">
      <Choice
        label="Cloud state"
        value={state}
        options={STATES}
        onChange={(chosen) => cloud.controls.setState({ state: chosen })}
      />
      <Row title="Its files">
        <Action label="Wipe" onPress={cloud.wipe} />
        <Action label="Switch account" onPress={switchAccount} />
      </Row>
      <Toggle
        label="Second device"
        value={tablet !== null}
        onChange={switchTablet}
      />
      {tablet && (
        <SystemToggle
          label="Second device offline"
          system={tablet.system}
          name="isAirplaneMode"
        />
      )}
    </Group>
  );
};
