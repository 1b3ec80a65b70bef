import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Field } from "@jackdaw/app/src/common/components/Field";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { SubScreen } from "@jackdaw/app/src/common/components/SubScreen";
import { makeStyles } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native-paper";
import type { useDraft } from "../services/useDraft";

interface DraftScreenProps {
  title: string;
  draft: ReturnType<typeof useDraft>;
  field: Pick<
    ComponentProps<typeof Field>,
    "label" | "placeholder" | "multiline"
  >;
  /** Goes under the field. */
  children?: ReactNode;
}

/** One field, and the button that saves it. */
export const DraftScreen = ({
  title,
  draft: { text, problem, change, save, question },
  field,
  children,
}: DraftScreenProps) => {
  const styles = useStyles();

  return (
    <SubScreen
      title={title}
      footer={
        <>
          {problem && (
            <Text role="alert" variant="bodyMedium" style={styles.problem}>
              {problem}
            </Text>
          )}
          <PillButton icon="check" onPress={() => save(text)}>
            {t("clipDetail.editing.save")}
          </PillButton>
        </>
      }
    >
      <Field
        autoFocus
        {...field}
        value={text}
        onChangeText={change}
        onSubmitEditing={field.multiline ? undefined : () => save(text)}
        style={[
          field.multiline ? styles.lines : styles.line,
          problem !== null && styles.invalid,
        ]}
      />
      {children}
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
  line: { padding: space(4) },
  lines: { flex: 1, minHeight: space(30) },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  problem: { color: palette.danger, paddingHorizontal: space(1) },
}));
