import {
  describeFault,
  warningsOf,
} from "@jackdaw/common/settings/faultReport";
import type { Fault } from "@jackdaw/common/system/faultLog";
import { t } from "@jackdaw/common/translations/translate";
import { mdiAlertCircleOutline } from "@mdi/js";
import { useState } from "react";
import { main } from "../state/main";
import { attempt, toasts } from "../state/shell";
import { Setting } from "./Setting";

/** The banner to show while a fault keeps clips from arriving. */
export const faultBanner = (log: Fault[]) => {
  const [warning] = warningsOf(log);
  return (
    warning && {
      icon: mdiAlertCircleOutline,
      text: `${warning.title}. ${warning.advice}`,
    }
  );
};

const copy = async () => {
  await main.copyFaultLog();
  toasts.show(t("faults.copied"));
};

export const FaultLog = ({ log }: { log: Fault[] }) => {
  const [now] = useState(Date.now);
  const isEmpty = log.length === 0;

  return (
    <div className="card">
      <Setting
        title={t("faults.title")}
        detail={t(isEmpty ? "faults.empty" : "faults.privacy")}
      >
        {!isEmpty && (
          <button className="pill" onClick={() => attempt(copy())}>
            {t("faults.copy")}
          </button>
        )}
      </Setting>
      {log.map((fault) => {
        const { id, ...words } = describeFault(fault, now);
        return <Setting key={id} {...words} />;
      })}
    </div>
  );
};
