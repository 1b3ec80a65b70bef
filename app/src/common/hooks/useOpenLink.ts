import { t } from "@jackdaw/common/translations/translate";
import { useServices } from "../services/context";
import { useToasts } from "../services/toasts";

export const useOpenLink = () => {
  const { links } = useServices().ports;
  const { attempt } = useToasts();
  return (url: string) =>
    attempt(() => links.open(url), t("clipDetail.openFailed"));
};
