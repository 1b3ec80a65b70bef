import { t } from "@jackdaw/common/translations/translate";
import { ErrorBoundary } from "react-error-boundary";
import { ErrorState } from "../common/components/States";
import type { AppPorts } from "../common/ports";
import { Navigator } from "./Navigator";
import { SalvageDialog } from "./SalvageDialog";
import { Shell } from "./Shell";
import { Startup } from "./Startup";

export const App = ({ ports }: { ports: AppPorts }) => (
  <Shell>
    <Startup ports={ports}>
      <ErrorBoundary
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
