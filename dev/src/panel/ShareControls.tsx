import type { SharedItem } from "@jackdaw/common/capture/share";
import { useState } from "react";
import { fileInputPicker } from "../browser/files";
import type { Device } from "../device/device";
import { showApp } from "../page/layout";
import { Action, Group, Row } from "./controls";

export const ShareControls = ({ device }: { device: Device }) => {
  const [text, setText] = useState("https://example.com/recipes/lemon-tart");

  const share = (item: SharedItem) => {
    showApp(device);
    device.sendShare({ items: [item] });
  };
  const shareFile = async () => {
    const file = await fileInputPicker.pick();
    if (file) share(() => Promise.resolve(file));
  };

  return (
    <Group title="Share sheet">
      <div className="panel-row">
        <input
          type="text"
          aria-label="Text to share"
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
        <Action label="Save to Jackdaw" onPress={() => share(text)} />
      </div>
      <Row title="An image or a file">
        <Action label="Share a file" onPress={shareFile} />
      </Row>
    </Group>
  );
};
