import { useMemo } from "react";
import type { Device } from "../device/device";
import { Dock } from "./Dock";
import { PROSE } from "./domField";
import { useTryField } from "./useTryField";

/** Goes under the app, in the section that is named for its device. */
export const AppDock = ({ device }: { device: Device }) => {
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
