import { radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { useEffect, useRef, type ReactNode, type RefObject } from "react";
import { ScrollView, View } from "react-native";
import { Dialog, Portal, Text } from "react-native-paper";
import { makeStyles, usePalette } from "../theme/makeStyles";
import { PillButton } from "./PillButton";

interface Choice {
  label: string;
  onPress: () => void;
}

interface AppDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** A second button, for what cannot be undone. */
  confirm?: Choice;
  dismissLabel?: string;
  onDismiss: () => void;
}

const FocusedButton = ({ label, onPress }: Choice) => {
  const button = useRef<View>(null);
  useEffect(() => button.current?.focus(), []);
  return (
    <PillButton
      mode="text"
      touchableRef={button as RefObject<View>}
      onPress={onPress}
    >
      {label}
    </PillButton>
  );
};

/** Shown for as long as it is mounted. The focus starts on the harmless choice. */
export const AppDialog = ({
  title,
  message,
  children,
  confirm,
  dismissLabel = t("app.cancel"),
  onDismiss,
}: AppDialogProps) => {
  const styles = useStyles();
  const { danger } = usePalette();
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View role="dialog" aria-label={title} style={styles.frame}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="titleLarge" numberOfLines={3}>
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="bodyLarge" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <FocusedButton label={dismissLabel} onPress={onDismiss} />
            {confirm && (
              <PillButton
                mode="text"
                textColor={danger}
                onPress={confirm.onPress}
              >
                {confirm.label}
              </PillButton>
            )}
          </View>
        </View>
      </Dialog>
    </Portal>
  );
};

const useStyles = makeStyles((palette) => ({
  dialog: {
    alignSelf: "center",
    borderRadius: radius.card,
    maxHeight: "90%",
    maxWidth: space(100),
    width: "88%",
  },
  frame: { flexShrink: 1 },
  content: { gap: space(3), paddingHorizontal: space(6) },
  message: { color: palette.mutedText },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space(2),
    justifyContent: "flex-end",
    padding: space(3),
  },
}));
