import { space } from "@jackdaw/common/theme/metrics";
import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useIsLow } from "../hooks/screenSize";
import { SafeFrame } from "./SafeFrame";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { ToastArea } from "./ToastArea";

/** One column of text is hard to read when it grows past this many points. */
const READING_WIDTH = 680;

interface ScrollColumnProps {
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export const ScrollColumn = ({ children, scrollRef }: ScrollColumnProps) => (
  <ScrollView
    ref={scrollRef}
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.column, styles.content]}
  >
    {children}
  </ScrollView>
);

export const Footer = ({ children }: { children: ReactNode }) => (
  <View style={[styles.column, styles.footer, useIsLow() && styles.low]}>
    {children}
  </View>
);

export interface ScreenProps extends ScreenHeaderProps, ScrollColumnProps {
  /** Stays in view under the content. */
  footer?: ReactNode;
}

/** A header over one scrolling column. */
export const Screen = ({
  children,
  footer,
  scrollRef,
  ...header
}: ScreenProps) => (
  <SafeFrame>
    <View style={styles.column}>
      <ScreenHeader {...header} />
    </View>
    <ToastArea>
      <ScrollColumn scrollRef={scrollRef}>{children}</ScrollColumn>
    </ToastArea>
    {footer && <Footer>{footer}</Footer>}
  </SafeFrame>
);

const styles = StyleSheet.create({
  column: { alignSelf: "center", maxWidth: READING_WIDTH, width: "100%" },
  content: { flexGrow: 1, gap: space(5), padding: space(4), paddingTop: 0 },
  footer: { gap: space(3), padding: space(4), paddingTop: space(2) },
  low: { gap: space(2), paddingBottom: space(2) },
});
