import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { t } from "@jackdaw/common/translations/translate";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStylesUpgrade } from "../styles/useStylesUpgrade";

const useProduct = () => {
  const { billing, network } = useServices().ports;
  const product = useQuery({
    queryKey: ["product"],
    queryFn: () => billing.getProduct(),
    meta: { mayFail: true },
  });

  const { refetch } = product;
  useEffect(() => network.onChange(() => void refetch()), [network, refetch]);
  return product;
};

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
