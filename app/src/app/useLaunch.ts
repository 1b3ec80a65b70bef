import { useEffect, useState } from "react";
import type { AppPorts } from "../common/ports";
import { borrowServices } from "./borrowServices";
import type { Services } from "./createServices";

type Launch = { services: Services } | { error: unknown; retry: () => void };

/** Holds the services for as long as the app is mounted. Null while they start. */
export const useLaunch = (ports: AppPorts) => {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const settle = (result: Launch) => {
      if (isCurrent) setLaunch(result);
    };
    const loan = borrowServices(ports);
    loan.services.then(
      (services) => settle({ services }),
      (error: unknown) => {
        ports.faults.record("app.start");
        settle({ error, retry: () => setAttempt(attempt + 1) });
      },
    );

    return () => {
      isCurrent = false;
      setLaunch(null);
      void loan.release();
    };
  }, [ports, attempt]);

  return launch;
};
