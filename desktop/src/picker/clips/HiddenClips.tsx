import { MOST_COUNTED } from "@jackdaw/common/history/query";
import { t } from "@jackdaw/common/translations/translate";
import { mdiLockOutline } from "@mdi/js";
import { Banner } from "../parts/Banner";
import { useList } from "../state/list";

/** The free tier's note on what it keeps but does not show. */
export const HiddenClips = () => {
  const listing = useList((list) => list.listing);
  const count = listing?.counts.hidden;
  if (!count) return null;

  const hidden =
    listing.words.length > 0
      ? t("desktop.list.moreInOlder", {
          amount: count > MOST_COUNTED ? `${MOST_COUNTED}+` : `${count}`,
        })
      : t("desktop.list.older", { count, amount: count.toLocaleString("en") });
  return (
    <Banner icon={mdiLockOutline} text={t("desktop.list.unlock", { hidden })} />
  );
};
