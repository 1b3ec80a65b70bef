import type { GlyphName } from "@jackdaw/app/src/common/components/Glyph";
import { IconTile } from "@jackdaw/app/src/common/components/IconTile";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStylesAccess } from "../styles/useStylesAccess";

interface HeadingProps {
  icon: GlyphName;
  title: string;
  body: string;
}

/** Opens a card. */
export const Heading = ({ icon, title, body }: HeadingProps) => {
  const styles = useStylesAccess();
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} />
      <View style={styles.words}>
        <Text variant="titleMedium">{title}</Text>
        <Text variant="bodyMedium" style={styles.muted}>
          {body}
        </Text>
      </View>
    </View>
  );
};
