import { useStore } from "zustand";
import type { Device } from "../device/device";
import { relaunch } from "../page/errands";
import { showApp } from "../page/layout";
import { Action, Group, Row } from "./controls";

const SAVE_LINK = "jackdaw://save";

export const WidgetControls = ({ device }: { device: Device }) => {
  const { insights, hasLiveActivity } = useStore(device.homeScreen);
  const openSaveLink = () => {
    showApp(device);
    device.sendLink(SAVE_LINK);
  };

  return (
    <Group title="Widgets">
      <Row title={SAVE_LINK}>
        <Action label="Open link" onPress={openSaveLink} />
        <Action
          label="Cold start"
          onPress={() => relaunch({ kind: "link", url: SAVE_LINK })}
        />
      </Row>
      {hasLiveActivity && (
        <Row title="Live Activity">
          <Action label="Quick save" onPress={openSaveLink} />
        </Row>
      )}
      {insights && (
        <Row title="Typing widget">
          <output aria-label="Typing widget" aria-live="off">
            {insights.words} words · {insights.wordsPerMinute ?? "–"} wpm
          </output>
        </Row>
      )}
    </Group>
  );
};
