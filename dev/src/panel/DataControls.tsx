import { typingCountsFile } from "@jackdaw/common/handoff/statusFiles";
import type { Device } from "../device/device";
import { relaunch } from "../page/errands";
import { sampleTyping } from "../samples/typing";
import { Action, Group, Row } from "./controls";

const SAMPLE_COUNTS = [26, 1_000, 100_000];

const addTyping = ({ ports }: Device) =>
  typingCountsFile.write(ports.handoff, sampleTyping(ports.clock.now()));

export const DataControls = ({ device }: { device: Device }) => (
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
    <Row title="Fill Insights">
      <Action label="A week of typing" onPress={() => addTyping(device)} />
    </Row>
    <Row title="Erase the app's data">
      <Action
        label="Reinstall"
        onPress={() => relaunch({ kind: "reinstall" })}
      />
    </Row>
  </Group>
);
