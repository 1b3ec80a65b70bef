import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Field } from "@jackdaw/app/src/common/components/Field";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { Screen } from "@jackdaw/app/src/common/components/Screen";
import type { ScreenProps } from "@jackdaw/app/src/common/routes";
import { t } from "@jackdaw/common/translations/translate";
import { Text } from "react-native-paper";
import { useDraft } from "../services/useDraft";
import { useStylesEditClip } from "../styles/useStylesEditClip";

export const EditClipScreen = ({
  route,
  navigation,
}: ScreenProps<"EditClip">) => {
  const styles = useStylesEditClip();
  const { text, problem, change, save, question } = useDraft(
    route.params.id,
    route.params.text,
  );

  return (
    <Screen
      title={t("clipDetail.edit")}
      onBack={() => navigation.goBack()}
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
    </Screen>
  );
};
