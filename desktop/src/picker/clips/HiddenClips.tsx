import { describeHidden } from "@jackdaw/common/clips/query";
import { t } from "@jackdaw/common/translations/translate";
import { mdiLockOutline } from "@mdi/js";
import { Banner } from "../parts/Banner";
import { useList } from "../state/list";

export const HiddenClips = () => {
  const listing = useList((list) => list.listing);
  const note =
    listing && describeHidden(listing.counts, listing.words.length > 0);
  return (
    note && (
      <Banner icon={mdiLockOutline} text={t("desktop.list.unlock", { note })} />
    )
  );
};
