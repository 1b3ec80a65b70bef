import {
  Glyph,
  type GlyphName,
} from "@jackdaw/app/src/common/components/Glyph";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { Text } from "react-native-paper";
import type { CheckoutNote } from "../services/useCheckout";
import { useStylesUpgrade } from "../styles/useStylesUpgrade";

const ICONS: Record<CheckoutNote, GlyphName> = {
  pending: "clock-outline",
  declined: "alert-circle-outline",
  cancelled: "information-outline",
  notBought: "alert-circle-outline",
  restored: "check-circle-outline",
  nothingToRestore: "information-outline",
  fromElsewhere: "information-outline",
  notRestored: "alert-circle-outline",
};

export const StoreNote = ({ note }: { note: CheckoutNote }) => {
  const styles = useStylesUpgrade();
  return (
    <View role="alert" style={styles.note}>
      <Glyph name={ICONS[note]} color={usePalette().onTint} />
      <Text variant="bodyMedium" style={styles.noteText}>
        {t(`upgrade.notes.${note}`)}
      </Text>
    </View>
  );
};
