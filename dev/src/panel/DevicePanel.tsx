import { useStore } from "zustand";
import { CloudControls } from "../cloud/CloudControls";
import type { Device } from "../device/device";
import { layout } from "../page/layout";
import { ClipboardControls } from "./ClipboardControls";
import { DataControls } from "./DataControls";
import { ShareControls } from "./ShareControls";
import { SleepControls } from "./SleepControls";
import { StoreControls } from "./StoreControls";
import { SystemControls } from "./SystemControls";
import { WidgetControls } from "./WidgetControls";
import "./panel.css";

/** Plays the operating system, and the world outside the phone. */
export const DevicePanel = ({ device }: { device: Device }) => {
  const isOpen = useStore(layout, ({ isPanelOpen }) => isPanelOpen);

  return (
    <section className="panel" aria-label="Device">
      <button
        className="panel-toggle"
        aria-expanded={isOpen}
        onClick={() => layout.setState({ isPanelOpen: !isOpen })}
      >
        Device
      </button>
      {isOpen && (
        <div className="panel-groups">
          <SystemControls device={device} />
          <ClipboardControls device={device} />
          <ShareControls device={device} />
          <SleepControls device={device} />
          <DataControls device={device} />
          <CloudControls />
          <StoreControls device={device} />
          <WidgetControls device={device} />
        </div>
      )}
    </section>
  );
};
