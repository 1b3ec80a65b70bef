import { App } from "@jackdaw/app/src/app/App";
import { useTablet } from "./tablet";

export const SecondDevice = () => {
  const tablet = useTablet();
  return (
    tablet && (
      <section className="device" aria-label={tablet.name}>
        <App ports={tablet.ports} />
      </section>
    )
  );
};
