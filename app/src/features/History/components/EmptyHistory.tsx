import { EmptyState } from "@jackdaw/app/src/common/components/States";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { t } from "@jackdaw/common/translations/translate";

export const EmptyHistory = () => {
  const { hasAccess } = useKeyboardSetup();
  const navigation = useAppNavigation();
  const learnMore = {
    label: t("access.learnMore"),
    onPress: () => navigation.navigate("FullAccess"),
  };

  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={t("history.empty")}
      message={t(
        hasAccess ? "history.emptyHint" : "history.emptyHintWithoutAccess",
      )}
      action={hasAccess ? undefined : learnMore}
    />
  );
};
