import { relaunch } from "../page/errands";
import { Action, Group, Row } from "./controls";

const SAMPLE_COUNTS = [26, 1_000, 100_000];

export const InstallControls = () => (
  <Group title="Data">
    <Row title="Add">
      {SAMPLE_COUNTS.map((count) => (
        <Action
          key={count}
          label={`${count.toLocaleString("en")} clips`}
          onPress={() => relaunch({ kind: "samples", count })}
        />
      ))}
    </Row>
    <Row title="Erase the app's data">
      <Action
        label="Reinstall"
        onPress={() => relaunch({ kind: "reinstall" })}
      />
    </Row>
  </Group>
);
