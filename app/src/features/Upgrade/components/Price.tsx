import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useProduct } from "../services/useProduct";
import { useStylesUpgrade } from "../styles/useStylesUpgrade";

export const Price = () => {
  const styles = useStylesUpgrade();
  const { data: product, isFetching, refetch } = useProduct();

  if (!product && !isFetching)
    return (
      <View style={styles.price}>
        <Text style={styles.terms}>{t("upgrade.noPrice")}</Text>
        <PillButton mode="text" onPress={() => void refetch()}>
          {t("app.retry")}
        </PillButton>
      </View>
    );

  return (
    <View style={styles.price}>
      {product && <Text variant="titleLarge">{product.price}</Text>}
      <Text style={styles.terms}>
        {t(product ? "upgrade.terms" : "upgrade.loadingPrice")}
      </Text>
    </View>
  );
};
