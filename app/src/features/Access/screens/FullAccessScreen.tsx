import { Card } from "@jackdaw/app/src/common/components/Card";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { SubScreen } from "@jackdaw/app/src/common/components/SubScreen";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import type { ScreenProps } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { t } from "@jackdaw/common/translations/translate";
import { AccessFacts } from "../components/AccessFacts";
import { GrantButton } from "../components/GrantButton";
import { Heading } from "../components/Heading";

/** Onboarding's second step, for those who come back to it. */
export const FullAccessScreen = ({ navigation }: ScreenProps<"FullAccess">) => {
  const { platform } = useServices().ports;
  const { hasAccess } = useKeyboardSetup();

  const footer = hasAccess ? (
    <PillButton onPress={() => navigation.goBack()}>
      {t("access.done")}
    </PillButton>
  ) : (
    <GrantButton />
  );
  return (
    <SubScreen title={t("access.title")} footer={footer}>
      <Card padded>
        <Heading
          icon={hasAccess ? "check" : "lock-outline"}
          title={t(hasAccess ? "access.isOn" : "access.turnOn")}
          body={t(hasAccess ? "access.gives" : `access.${platform}.why`)}
        />
        <AccessFacts />
      </Card>
    </SubScreen>
  );
};
