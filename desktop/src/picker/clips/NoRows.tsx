import { isBlank } from "@jackdaw/common/search/search";
import { t } from "@jackdaw/common/translations/translate";
import {
  mdiAlertCircleOutline,
  mdiClipboardTextOutline,
  mdiLockOutline,
  mdiMagnify,
} from "@mdi/js";
import type { ReactNode } from "react";
import { Icon } from "../parts/Icon";
import { refresh, useList } from "../state/list";

interface Props {
  icon: string;
  title: string;
  children?: ReactNode;
}

const Message = ({ icon, title, children }: Props) => (
  <div className="message" role="status">
    <div className="tile">
      <Icon path={icon} />
    </div>
    <strong>{title}</strong>
    {children}
  </div>
);

/** Says why the list is empty, and what to do next. */
export const NoRows = () => {
  const listing = useList((list) => list.listing);
  const hasFailed = useList((list) => list.hasFailed);

  if (hasFailed)
    return (
      <Message icon={mdiAlertCircleOutline} title={t("history.failed")}>
        <button className="pill" onClick={refresh}>
          {t("app.retry")}
        </button>
      </Message>
    );
  if (!listing)
    return (
      <Message
        icon={mdiClipboardTextOutline}
        title={t("desktop.list.loading")}
      />
    );
  if (listing.hidden > 0)
    return (
      <Message icon={mdiLockOutline} title={t("desktop.list.onlyOlder")} />
    );
  if (!isBlank(listing.query.search))
    return (
      <Message icon={mdiMagnify} title={t("clip.noMatch")}>
        {t("history.noMatchHint")}
      </Message>
    );
  return (
    <Message icon={mdiClipboardTextOutline} title={t("desktop.list.empty")}>
      {t("desktop.list.emptyHint")}
    </Message>
  );
};
