import { escapeText } from "@jackdaw/app/native/modules/device/escapedText";
import type { FieldReport } from "@jackdaw/app/native/modules/keyboard/reports";

const NOTHING = escapeText("");

const onAPhone = {
  text: { before: NOTHING, selected: null, after: NOTHING, hasText: false },
  isDeviceLocked: false,
  needsGlobeKey: true,
  isDark: false,
  isTablet: false,
  isLandscape: false,
};

/** How each host reports an empty field for plain text. */
export const FIELDS = {
  ios: {
    ...onAPhone,
    platform: "ios",
    keyboardType: 0,
    returnKeyType: 0,
    autocapitalizationType: 0,
    autocorrectionType: 0,
    keyboardAppearance: 0,
    isSecureTextEntry: false,
    contentType: "other",
    hasFullAccess: true,
  },
  android: { ...onAPhone, platform: "android", inputType: 1, imeOptions: 0 },
} satisfies Record<string, FieldReport>;
