import { LinkRow } from "@jackdaw/app/src/common/components/Row";
import { Screen } from "@jackdaw/app/src/common/components/Screen";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import {
  AutoCaptureSwitch,
  useNeedsAccessNote,
} from "@jackdaw/app/src/features/Access";
import { SyncSection } from "@jackdaw/app/src/features/Sync";
import { t } from "@jackdaw/common/translations/translate";
import { ClearHistoryRow } from "../components/ClearHistoryRow";
import { ContactsSwitch } from "../components/ContactsSwitch";
import { FaultBanner } from "../components/FaultWarning";
import { LiveActivitySwitch } from "../components/LiveActivitySwitch";
import { ResetLearningRow } from "../components/ResetLearningRow";
import { SettingSwitch } from "../components/SettingSwitch";
import { TryKeyboard } from "../components/TryKeyboard";

export const SettingsScreen = () => {
  const { platform, widgets } = useServices().ports;
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const haptics = useNeedsAccessNote(t("settings.haptics.description"));

  return (
    <Screen title={t("app.tabs.Settings")}>
      <FaultBanner />
      <Section>
        <LinkRow
          icon="star-four-points-outline"
          title={t("settings.pro.title")}
          description={t(isPro ? "settings.pro.owned" : "settings.pro.offer")}
          onPress={() => navigation.navigate("Upgrade")}
        />
      </Section>
      <TryKeyboard />
      <SyncSection />
      <Section title={t("settings.sections.clips")}>
        {platform === "android" && <SettingSwitch name="androidFullAccess" />}
        <AutoCaptureSwitch />
        {platform === "android" && <SettingSwitch name="saveEveryCopy" />}
        {widgets.setLiveActivity && (
          <LiveActivitySwitch setLiveActivity={widgets.setLiveActivity} />
        )}
        <ClearHistoryRow />
      </Section>
      <Section title={t("settings.sections.typing")}>
        <SettingSwitch name="autoCorrect" />
        <SettingSwitch name="autoCap" />
        <SettingSwitch name="periodShortcut" />
        <SettingSwitch name="swipe" />
        <SettingSwitch name="haptics" description={haptics} />
      </Section>
      <Section title={t("settings.sections.learning")}>
        <SettingSwitch name="adaptive" />
        <ContactsSwitch />
        <ResetLearningRow />
      </Section>
      <Section>
        <LinkRow
          icon="text-box-search-outline"
          title={t("faults.title")}
          description={t("faults.description")}
          onPress={() => navigation.navigate("FaultLog")}
        />
        <LinkRow
          icon="information-outline"
          title={t("settings.about.title")}
          description={t("settings.about.description")}
          onPress={() => navigation.navigate("About")}
        />
      </Section>
    </Screen>
  );
};
