import { useServices } from "@jackdaw/app/src/common/services/context";
import { useEffect } from "react";

/** iOS ends a Live Activity after some hours, so each return to the app starts it afresh. */
export const useLiveActivityRenewal = () => {
  const { flags, ports } = useServices();

  useEffect(() => {
    const { lifecycle, widgets } = ports;
    const renew = () => {
      if (!flags.getState().hasLiveActivity || !lifecycle.isActive()) return;
      // Nobody asked just now, and the next return tries again.
      widgets.setLiveActivity?.(true).catch(() => undefined);
    };
    renew();
    return lifecycle.onChange(renew);
  }, [flags, ports]);
};
