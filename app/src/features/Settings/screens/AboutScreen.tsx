import manifest from "@jackdaw/app/package.json";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { Mark } from "@jackdaw/app/src/common/components/Mark";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { SubScreen } from "@jackdaw/app/src/common/components/SubScreen";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { useOpenLink } from "@jackdaw/app/src/common/hooks/useOpenLink";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import notices from "@jackdaw/keyboard/assets/notices.json";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { LicenseRow } from "../components/LicenseRow";
import { useStylesSettings } from "../styles/useStylesSettings";

const PROMISES = [
  ["clips", "cloud-lock-outline"],
  ["typing", "keyboard-outline"],
  ["passwords", "key-outline"],
  ["tracking", "eye-off-outline"],
] as const;

const CREDITS = [
  "phrases",
  "spelling",
  "ranks",
  "offensive",
  "emoji",
  "icons",
] as const;

/** Both stores require this link, and only a publisher can give its address. */
const PolicyRow = () => {
  const { privacyPolicyUrl } = useServices().ports;
  const openLink = useOpenLink();
  const { mutedText } = usePalette();
  if (!privacyPolicyUrl) return null;

  return (
    <Row
      icon="shield-check-outline"
      title={t("settings.about.policy")}
      trailing={<Glyph name="open-in-new" color={mutedText} />}
      onPress={() => openLink(privacyPolicyUrl)}
    />
  );
};

export const AboutScreen = () => {
  const styles = useStylesSettings();
  return (
    <SubScreen title={t("settings.about.title")}>
      <View style={styles.identity}>
        <Mark size={space(18)} />
        <Text variant="titleMedium">
          {t("settings.about.version", { version: manifest.version })}
        </Text>
      </View>
      <Section title={t("settings.sections.privacy")}>
        {PROMISES.map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`settings.privacy.${name}.title`)}
            description={t(`settings.privacy.${name}.description`)}
          />
        ))}
        <PolicyRow />
      </Section>
      <Section title={t("settings.sections.credits")}>
        {CREDITS.map((name) => (
          <Row
            key={name}
            title={t(`settings.credits.${name}.title`)}
            description={t(`settings.credits.${name}.description`)}
          />
        ))}
      </Section>
      <Section title={t("settings.sections.licenses")}>
        {notices.map((notice) => (
          <LicenseRow key={notice.title} {...notice} />
        ))}
      </Section>
    </SubScreen>
  );
};
