import { App } from "@jackdaw/app/src/app/App";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useTablet } from "../cloud/tablet";
import type { Device } from "../device/device";
import { Dock } from "../keyboard/Dock";
import { PROSE } from "../keyboard/domField";
import { OtherApp } from "../keyboard/OtherApp";
import { createHoldGuard } from "../keyboard/phoneTouch";
import { useTryField } from "../keyboard/useTryField";
import { DevicePanel } from "../panel/DevicePanel";
import { layout, showApp } from "./layout";
import { Notice } from "./Notice";

const holdGuard = createHoldGuard();

/** Goes under the app, in the section that is named for its device. */
const AppDock = ({ device }: { device: Device }) => {
  const element = useTryField();
  const target = useMemo(
    () =>
      element?.closest(".device")?.ariaLabel === device.name
        ? { element, traits: PROSE }
        : null,
    [element, device],
  );
  return target && <Dock device={device} target={target} />;
};

const SecondDevice = () => {
  const tablet = useTablet();
  return (
    tablet && (
      <section className="device" aria-label={tablet.name}>
        <p className="device-caption">Second device: {tablet.name}</p>
        <App ports={tablet.ports} />
      </section>
    )
  );
};

const AppUnlessAsleep = ({ device }: { device: Device }) =>
  useStore(device.sleep, ({ isAsleep }) => isAsleep) ? (
    <div className="notice">
      <Notice
        title="Jackdaw is asleep"
        detail="The keyboard works without it. The app runs only when it is opened, or when the system grants a background sync."
      />
      <button onClick={() => showApp(device)}>Open Jackdaw</button>
    </div>
  ) : (
    <App ports={device.ports} />
  );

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
    <main className="devices" {...holdGuard}>
      <section className="device" aria-label={device.name}>
        <AppUnlessAsleep device={device} />
        <AppDock device={device} />
      </section>
      <SecondDevice />
    </main>
    <SidePane device={device} />
  </div>
);
