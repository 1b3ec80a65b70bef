import { useEffect, useState } from "react";
import { useServices } from "../services/context";

const TICK_MS = 30_000;

/** The time, kept fresh enough for "12 min ago", also after the device has slept. */
export const useNow = () => {
  const { clock, lifecycle } = useServices().ports;
  const [now, setNow] = useState(clock.now);

  useEffect(
    () => clock.after(TICK_MS, () => setNow(clock.now())),
    [clock, now],
  );
  useEffect(
    () => lifecycle.onChange(() => setNow(clock.now())),
    [clock, lifecycle],
  );
  return now;
};
