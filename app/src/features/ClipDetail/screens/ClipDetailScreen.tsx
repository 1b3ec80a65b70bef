import { SubScreen } from "@jackdaw/app/src/common/components/SubScreen";
import type { ScreenProps } from "@jackdaw/app/src/common/routes";
import { t } from "@jackdaw/common/translations/translate";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { ClipActions } from "../components/ClipActions";
import { ClipBody } from "../components/ClipBody";
import { useClip } from "../services/useClip";

export const ClipDetailScreen = ({
  route,
  navigation,
}: ScreenProps<"ClipDetail">) => {
  const query = useClip(route.params.id);
  const mustClose = useIsFocused() && query.data === null;
  useEffect(() => {
    if (mustClose) navigation.goBack();
  }, [mustClose, navigation]);

  return (
    <SubScreen
      title={t("clipDetail.title")}
      footer={query.data && <ClipActions clip={query.data} />}
    >
      <ClipBody query={query} search={route.params.search} />
    </SubScreen>
  );
};
