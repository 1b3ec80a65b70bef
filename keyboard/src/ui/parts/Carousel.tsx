import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { layout } from "../theme";

const styles = StyleSheet.create({ content: { alignItems: "center" } });

interface Props {
  name: string;
  children: ReactNode;
}

/** A row of chips that scrolls sideways. */
export const Carousel = ({ name, children }: Props) => (
  <ScrollView
    horizontal
    role="group"
    aria-label={name}
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    style={layout.fill}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);
