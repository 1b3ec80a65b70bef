import { App } from "@jackdaw/app/src/app/App";
import { useStore } from "zustand";
import { SecondDevice } from "../cloud/SecondDevice";
import type { Device } from "../device/device";
import { AppDock } from "../keyboard/AppDock";
import { OtherApp } from "../keyboard/OtherApp";
import { DevicePanel } from "../panel/DevicePanel";
import { layout } from "./layout";

const isAppOpen = new URLSearchParams(location.search).get("app") !== "closed";

const SidePane = ({ device }: { device: Device }) => {
  const isOpen = useStore(layout, ({ isSideOpen }) => isSideOpen);

  return (
    <aside className="side" data-open={isOpen} aria-label="Outside Jackdaw">
      <button
        className="handle"
        aria-label="Other app and device"
        aria-expanded={isOpen}
        onClick={() => layout.setState({ isSideOpen: !isOpen })}
      />
      <div className="side-content">
        <DevicePanel device={device} />
        <OtherApp device={device} />
      </div>
    </aside>
  );
};

export const Panes = ({ device }: { device: Device }) => (
  <div className="page">
    <main className="devices">
      <section className="device" aria-label={device.name}>
        {isAppOpen && <App ports={device.ports} />}
        <AppDock device={device} />
      </section>
      <SecondDevice />
    </main>
    <SidePane device={device} />
  </div>
);
