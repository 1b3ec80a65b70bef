import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";
import { useIsLow } from "../hooks/screenSize";
import { makeStyles } from "../theme/makeStyles";
import type { GlyphName } from "./Glyph";
import { IconTile } from "./IconTile";
import { PillButton } from "./PillButton";

export const LoadingState = () => (
  <View style={useStyles().state}>
    <ActivityIndicator aria-label={t("app.loading")} />
  </View>
);

interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export const EmptyState = ({
  icon,
  title,
  message,
  action,
}: EmptyStateProps) => {
  const styles = useStyles();
  const isLow = useIsLow();
  return (
    <View style={styles.state}>
      {!isLow && <IconTile icon={icon} size={space(16)} />}
      <Text variant="titleMedium" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodyMedium" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <PillButton
          mode="contained-tonal"
          onPress={action.onPress}
          style={styles.action}
        >
          {action.label}
        </PillButton>
      )}
    </View>
  );
};

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => unknown;
}

export const ErrorState = ({ onRetry, ...words }: ErrorStateProps) => (
  <EmptyState
    icon="alert-circle-outline"
    action={{ label: t("app.retry"), onPress: () => void onRetry() }}
    {...words}
  />
);

const useStyles = makeStyles((palette) => ({
  state: {
    alignItems: "center",
    flexGrow: 1,
    gap: space(2),
    justifyContent: "center",
    padding: space(6),
  },
  title: { marginTop: space(2), textAlign: "center" },
  message: {
    color: palette.mutedText,
    maxWidth: space(80),
    textAlign: "center",
  },
  action: { marginTop: space(3) },
}));
