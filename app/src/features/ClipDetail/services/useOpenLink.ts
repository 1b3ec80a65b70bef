import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { t } from "@jackdaw/common/translations/translate";

export const useOpenLink = () => {
  const { links } = useServices().ports;
  const { attempt } = useToasts();
  return (url: string) =>
    attempt(() => links.open(url), t("clipDetail.openFailed"));
};
