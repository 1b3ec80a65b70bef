import type { GlyphName } from "@jackdaw/app/src/common/components/Glyph";
import { RadioRow } from "@jackdaw/app/src/common/components/RadioRow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import type { CloudPlace } from "@jackdaw/common/sync/cloudPlace";
import { t } from "@jackdaw/common/translations/translate";
import { useSyncStatus } from "../services/useSyncStatus";

const ICONS: Record<CloudPlace["kind"], GlyphName> = {
  icloud: "apple-icloud",
  googleDrive: "google-drive",
  folder: "folder-sync-outline",
};

/** A press on the place in use asks again: for the account's consent, or for another folder. */
export const PlaceRow = ({ kind }: Pick<CloudPlace, "kind">) => {
  const { sync } = useServices();
  const { attempt, show } = useToasts();
  const isChosen = useSyncStatus(
    ({ place, phase }) => place === kind && phase !== "localOnly",
  );
  const label = useSyncStatus((status) => (isChosen ? status.label : null));

  const choose = async () => {
    if (!(await sync.choosePlace(kind))) show(t(`sync.place.${kind}.declined`));
  };

  return (
    <RadioRow
      isChosen={isChosen}
      icon={ICONS[kind]}
      title={
        label === null
          ? t(`sync.place.${kind}.title`)
          : t("sync.chosenFolder", { label })
      }
      description={t(`sync.place.${kind}.reach`)}
      onPress={() => attempt(choose)}
    />
  );
};
