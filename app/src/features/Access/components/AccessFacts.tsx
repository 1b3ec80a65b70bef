import {
  Glyph,
  type GlyphName,
} from "@jackdaw/app/src/common/components/Glyph";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStylesAccess } from "../styles/useStylesAccess";

interface PartProps<Name> {
  name: Name;
  icon: GlyphName;
}

const Fact = ({ name, icon }: PartProps<"warning" | "promise">) => {
  const styles = useStylesAccess();
  return (
    <View style={styles.line}>
      <Glyph name={icon} color={usePalette().onTint} size={20} />
      <View style={styles.words}>
        <Text variant="titleSmall" style={styles.onPanel}>
          {t(`access.${name}.title`)}
        </Text>
        <Text variant="bodyMedium">{t(`access.${name}.body`)}</Text>
      </View>
    </View>
  );
};

const Abilities = ({ name, icon }: PartProps<"without" | "with">) => {
  const styles = useStylesAccess();
  const { mutedText } = usePalette();
  const title = t(`access.${name}.title`);
  return (
    <View role="group" aria-label={title} style={styles.list}>
      <Text variant="titleSmall">{title}</Text>
      {(["first", "second", "third"] as const).map((place) => (
        <View key={place} style={styles.line}>
          <Glyph name={icon} color={mutedText} size={18} />
          <Text variant="bodyMedium" style={[styles.words, styles.muted]}>
            {t(`access.${name}.${place}`)}
          </Text>
        </View>
      ))}
    </View>
  );
};

/** What a wary person should know before granting Full Access. */
export const AccessFacts = () => {
  const styles = useStylesAccess();
  const { platform } = useServices().ports;
  return (
    <View style={styles.stack}>
      <View style={styles.panel}>
        {platform === "ios" && <Fact name="warning" icon="alert-outline" />}
        <Fact name="promise" icon="shield-check-outline" />
      </View>
      <View style={styles.lists}>
        <Abilities name="without" icon="check" />
        <Abilities name="with" icon="lock-outline" />
      </View>
    </View>
  );
};
