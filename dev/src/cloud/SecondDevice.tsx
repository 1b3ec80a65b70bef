import { App } from "@jackdaw/app/src/app/App";
import { useTablet } from "./tablet";
import "./secondDevice.css";

export const SecondDevice = () => {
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
