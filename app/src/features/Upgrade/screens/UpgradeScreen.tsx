import { Mark } from "@jackdaw/app/src/common/components/Mark";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { SubScreen } from "@jackdaw/app/src/common/components/SubScreen";
import { useIsLow } from "@jackdaw/app/src/common/hooks/screenSize";
import type { ScreenProps } from "@jackdaw/app/src/common/routes";
import { FREE_PINS } from "@jackdaw/common/clips/tier";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Benefits } from "../components/Benefits";
import { Price } from "../components/Price";
import { StoreNote } from "../components/StoreNote";
import { useCheckout } from "../services/useCheckout";
import { useStylesUpgrade } from "../styles/useStylesUpgrade";

export const UpgradeScreen = ({
  route,
  navigation,
}: ScreenProps<"Upgrade">) => {
  const styles = useStylesUpgrade();
  const isLow = useIsLow();
  const { isPro, note, running, run } = useCheckout();
  const pitch = route.params
    ? t(`upgrade.limits.${route.params.limit}`, { pinLimit: String(FREE_PINS) })
    : t("upgrade.pitch");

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
      <View style={[styles.checkout, isLow && styles.inOneRow]}>
        {!isPro && <Price />}
        <View style={styles.mainButton}>
          {isPro ? (
            <PillButton onPress={() => navigation.goBack()}>
              {t("upgrade.done")}
            </PillButton>
          ) : (
            storeButton("buy")
          )}
        </View>
        {storeButton("restore")}
      </View>
    </View>
  );

  return (
    <SubScreen title={t("upgrade.title")} footer={footer}>
      <View aria-live="polite" style={styles.hero}>
        {!isLow && <Mark size={space(16)} />}
        <Text role="heading" aria-level={2} variant="headlineMedium">
          {t(isPro ? "upgrade.active" : "upgrade.product")}
        </Text>
        <Text variant="bodyLarge" style={styles.pitch}>
          {isPro ? t("upgrade.thanks") : pitch}
        </Text>
      </View>
      <Benefits />
    </SubScreen>
  );
};
