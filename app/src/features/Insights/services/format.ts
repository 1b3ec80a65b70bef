import { t } from "@jackdaw/common/translations/translate";

export const formatCount = (count: number | null) =>
  count?.toLocaleString() ?? t("insights.none");

export const formatShare = (share: number | null) =>
  share?.toLocaleString(undefined, { style: "percent" }) ?? t("insights.none");
