import { counted } from "@jackdaw/common/clips/query";
import { t } from "@jackdaw/common/translations/translate";
import { ErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";
import { AppDialog } from "../common/components/AppDialog";
import { ErrorState } from "../common/components/States";
import type { AppPorts } from "../common/ports";
import { useServices } from "../common/services/context";
import { Navigator } from "./Navigator";
import { Shell } from "./Shell";
import { Startup } from "./Startup";

const SalvageDialog = () => {
  const { salvageNotice } = useServices().library;
  const count = useStore(salvageNotice);
  if (count === null) return null;

  return (
    <AppDialog
      title={t("history.salvaged.title")}
      message={t("history.salvaged.message", counted(count, false))}
      dismissLabel={t("app.ok")}
      onDismiss={salvageNotice.dismiss}
    />
  );
};

export const App = ({ ports }: { ports: AppPorts }) => (
  <Shell>
    <Startup ports={ports}>
      <ErrorBoundary
        onError={() => ports.faults.record("screen.draw")}
        fallbackRender={({ resetErrorBoundary }) => (
          <ErrorState
            title={t("app.crash.title")}
            message={t("app.crash.message")}
            onRetry={resetErrorBoundary}
          />
        )}
      >
        <Navigator />
        <SalvageDialog />
      </ErrorBoundary>
    </Startup>
  </Shell>
);
