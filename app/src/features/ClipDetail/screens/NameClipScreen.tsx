import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import type { ScreenProps } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { describeNaming } from "@jackdaw/common/actions/naming";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { Text } from "react-native-paper";
import { DraftScreen } from "../components/DraftScreen";
import { useDraft } from "../services/useDraft";

export const NameClipScreen = ({ route }: ScreenProps<"NameClip">) => {
  const styles = useStyles();
  const { library } = useServices();
  const { id, name } = route.params;
  const draft = useDraft(name ?? "", async (typed) =>
    describeNaming(await library.setName(id, typed), typed),
  );

  return (
    <DraftScreen
      title={t(name === null ? "naming.add" : "naming.change")}
      draft={draft}
      field={{ label: t("naming.name"), placeholder: t("naming.example") }}
    >
      <Text variant="bodyMedium" style={styles.purpose}>
        {t("naming.purpose")}
      </Text>
      {name !== null && (
        <PillButton
          mode="contained-tonal"
          icon="tag-off-outline"
          onPress={() => draft.save("")}
        >
          {t("naming.remove")}
        </PillButton>
      )}
    </DraftScreen>
  );
};

const useStyles = makeStyles((palette) => ({
  purpose: { color: palette.mutedText, paddingHorizontal: space(1) },
}));
