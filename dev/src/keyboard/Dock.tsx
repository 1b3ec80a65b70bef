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
  const isEnabled = useStore(device.system, (state) => state.isKeyboardEnabled);
  const [isSwitchedAway, setSwitchedAway] = useState(false);
  const [phoneTouch] = useState(createPhoneTouch);
  const { host, serve } = useMemo(
    () => createDomHost(device, () => setSwitchedAway(true)),
    [device],
  );
  useEffect(
    () => (dock.current ? serve(target, dock.current) : undefined),
    [serve, target],
  );

  return (
    <div ref={dock} className="dock" {...phoneTouch}>
      {!isEnabled && <p>The Jackdaw keyboard is not enabled on this device.</p>}
      {isEnabled && isSwitchedAway && (
        <button className="dock-return" onClick={() => setSwitchedAway(false)}>
          Switch back to Jackdaw
        </button>
      )}
      {isEnabled && !isSwitchedAway && <Keyboard host={host} />}
    </div>
  );
};
