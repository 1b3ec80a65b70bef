import { NewerDatabaseError } from "@jackdaw/common/database/database";
import { t } from "@jackdaw/common/translations/translate";
import type { ReactNode } from "react";
import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "../common/components/States";
import type { AppPorts } from "../common/ports";
import { Providers } from "./Providers";
import { useLaunch } from "./useLaunch";

interface StartupProps {
  ports: AppPorts;
  children: ReactNode;
}

/** Draws its children once the services run, or says why they cannot. */
export const Startup = ({ ports, children }: StartupProps) => {
  const launch = useLaunch(ports);
  if (!launch) return <LoadingState />;
  if ("error" in launch)
    return launch.error instanceof NewerDatabaseError ? (
      <EmptyState
        icon="update"
        title={t("app.newer.title")}
        message={t("app.newer.message")}
      />
    ) : (
      <ErrorState
        title={t("app.unopened.title")}
        message={t("app.unopened.message")}
        onRetry={launch.retry}
      />
    );

  return <Providers services={launch.services}>{children}</Providers>;
};
