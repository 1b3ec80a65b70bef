import { Keyboard } from "@jackdaw/keyboard/src/ui/Keyboard";
import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";
import type { Device } from "../device/device";
import type { Target } from "./domField";
import { createDomHost } from "./domHost";
import { createPhoneTouch } from "./phoneTouch";
import "./dock.css";

interface Props {
  device: Device;
  target: Target;
}

/** The real keyboard, under a field of the page. */
export const Dock = ({ device, target }: Props) => {
  const dock = useRef<HTMLDivElement>(null);
  const { isKeyboardEnabled: isEnabled, isKeyboardCurrent: isCurrent } =
    useStore(device.system);
  const [phoneTouch] = useState(createPhoneTouch);
  const { host, serve } = useMemo(() => createDomHost(device), [device]);
  useEffect(
    () => (dock.current ? serve(target, dock.current) : undefined),
    [serve, target],
  );

  return (
    <div ref={dock} className="dock" {...phoneTouch}>
      {!isEnabled && <p>The Jackdaw keyboard is not enabled on this device.</p>}
      {isEnabled && !isCurrent && (
        <button
          className="dock-return"
          onClick={() => device.system.setState({ isKeyboardCurrent: true })}
        >
          Switch back to Jackdaw
        </button>
      )}
      {isEnabled && isCurrent && <Keyboard host={host} />}
    </div>
  );
};
