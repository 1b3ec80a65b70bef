import { Mark } from "@jackdaw/app/src/common/components/Mark";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { Screen } from "@jackdaw/app/src/common/components/Screen";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Benefits } from "../components/Benefits";
import { Price } from "../components/Price";
import { StoreNote } from "../components/StoreNote";
import { useCheckout } from "../services/useCheckout";
import { useUpgradeStyles } from "../styles/useUpgradeStyles";

export const UpgradeScreen = () => {
  const styles = useUpgradeStyles();
  const navigation = useAppNavigation();
  const { isPro, note, running, run } = useCheckout();
  const leave = () => navigation.goBack();

  const storeButton = (action: "buy" | "restore") => (
    <PillButton
      mode={action === "buy" ? "contained" : "text"}
      loading={running === action}
      disabled={running !== null}
      onPress={() => run(action)}
    >
      {t(`upgrade.${action}`)}
    </PillButton>
  );

  const footer = (
    <View style={styles.checkout}>
      {note && <StoreNote note={note} />}
      {!isPro && <Price />}
      {isPro ? (
        <PillButton onPress={leave}>{t("upgrade.done")}</PillButton>
      ) : (
        storeButton("buy")
      )}
      {storeButton("restore")}
    </View>
  );

  return (
    <Screen title={t("upgrade.title")} onBack={leave} footer={footer}>
      <View aria-live="polite" style={styles.hero}>
        <Mark size={space(16)} />
        <Text role="heading" aria-level={2} variant="headlineMedium">
          {t(isPro ? "upgrade.active" : "upgrade.product")}
        </Text>
        <Text variant="bodyLarge" style={styles.pitch}>
          {t(isPro ? "upgrade.thanks" : "upgrade.pitch")}
        </Text>
      </View>
      <Benefits />
    </Screen>
  );
};
