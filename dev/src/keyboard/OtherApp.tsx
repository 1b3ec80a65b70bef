import { useCallback, useState } from "react";
import type { Device } from "../device/device";
import { Chat } from "./Chat";
import { Dock } from "./Dock";
import type { Target } from "./domField";
import { FieldList } from "./FieldList";
import { useTryField } from "./useTryField";
import "./otherApp.css";

/** Stands for every other app on the phone. Its keyboard stays up, on the field last used. */
export const OtherApp = ({ device }: { device: Device }) => {
  const [target, setTarget] = useState<Target | null>(null);
  const aimAt = useCallback(
    (next: Target) =>
      setTarget((held) => (held?.element === next.element ? held : next)),
    [],
  );
  // A device has only one keyboard.
  const isKeyboardInApp = useTryField() !== null;

  return (
    <section className="other-app" aria-label="Any other app">
      <div className="other-app-page">
        <h2>Any other app</h2>
        <FieldList onTarget={aimAt} />
      </div>
      <Chat onTarget={aimAt} />
      {target && !isKeyboardInApp && <Dock device={device} target={target} />}
    </section>
  );
};
