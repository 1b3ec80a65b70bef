import type { Toast } from "@jackdaw/common/actions/toasts";
import { radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { ActivityIndicator, View } from "react-native";
import { useModel, useView } from "../context";
import { layout, themed, usePalette } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import { Pill } from "./Pill";

const useStyles = themed((colors) => ({
  message: { gap: space(2), paddingHorizontal: space(3) },
  badge: {
    padding: space(2),
    borderRadius: radius.tile,
    backgroundColor: colors.tint,
  },
  actions: { flexDirection: "row" },
  action: { minWidth: space(36) },
  text: { maxWidth: 480, textAlign: "center" },
}));

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** Takes the place of "Keep typing" as the main button. */
  action?: Toast["action"];
  caption?: string;
}

/** Fills a panel that has nothing to list, and leads back to the keys. */
export const Message = ({ icon, title, body, action, caption }: Props) => {
  const { panels } = useModel();
  const styles = useStyles();
  const isLow = useView(
    ({ session }) => session?.isLandscape && !session.isTablet,
  );

  return (
    <View
      aria-live="polite"
      style={[layout.fill, layout.centered, styles.message]}
    >
      {!isLow && (
        <View style={styles.badge}>
          <Icon name={icon} color="onTint" size={24} />
        </View>
      )}
      <Label variant="title" style={styles.text}>
        {title}
      </Label>
      <Label variant="note" color="mutedText" style={styles.text}>
        {body}
      </Label>
      <View style={styles.actions}>
        <Pill
          tone={action ? "plain" : "primary"}
          style={styles.action}
          onPress={() => panels.show("keys")}
        >
          {t("keyboard.keepTyping")}
        </Pill>
        {action && (
          <Pill
            tone="primary"
            style={styles.action}
            onPress={() => void action.onPress()}
          >
            {action.label}
          </Pill>
        )}
      </View>
      {caption && (
        <Label variant="caption" color="mutedText" style={styles.text}>
          {caption}
        </Label>
      )}
    </View>
  );
};

export const BrokenMessage = () => (
  <Message
    icon="alert"
    title={t("keyboard.broken.title")}
    body={t("keyboard.broken.body")}
  />
);

export const Loading = () => (
  <ActivityIndicator
    aria-label={t("keyboard.loading")}
    color={usePalette().primary}
    style={layout.fill}
  />
);
