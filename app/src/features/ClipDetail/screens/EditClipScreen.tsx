import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Field } from "@jackdaw/app/src/common/components/Field";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { SubScreen } from "@jackdaw/app/src/common/components/SubScreen";
import type { ScreenProps } from "@jackdaw/app/src/common/routes";
import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { Text } from "react-native-paper";
import { useDraft } from "../services/useDraft";

export const EditClipScreen = ({ route }: ScreenProps<"EditClip">) => {
  const styles = useStyles();
  const { text, problem, change, save, question } = useDraft(
    route.params.id,
    route.params.text,
  );

  return (
    <SubScreen
      title={t("clipDetail.edit")}
      footer={
        <>
          {problem && (
            <Text role="alert" variant="bodyMedium" style={styles.problem}>
              {t(`clipDetail.editing.${problem}`)}
            </Text>
          )}
          <PillButton icon="check" onPress={save}>
            {t("clipDetail.editing.save")}
          </PillButton>
        </>
      }
    >
      <Field
        autoFocus
        multiline
        label={t("clipDetail.text")}
        value={text}
        onChangeText={change}
        style={[styles.field, problem && styles.invalid]}
      />
      {question && (
        <AppDialog
          title={t("clipDetail.editing.discardTitle")}
          message={t("clipDetail.editing.discardMessage")}
          confirm={{
            label: t("clipDetail.editing.discard"),
            onPress: question.discard,
          }}
          dismissLabel={t("clipDetail.editing.stay")}
          onDismiss={question.stay}
        />
      )}
    </SubScreen>
  );
};

const useStyles = makeStyles((palette) => ({
  field: { flex: 1, minHeight: space(30) },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  problem: { color: palette.danger, paddingHorizontal: space(1) },
}));
