import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { layout } from "../theme";

const styles = StyleSheet.create({
  content: { alignItems: "center" },
  filled: { flexGrow: 1 },
});

interface Props {
  name: string;
  /** The chips share any spare room, and new ones show from the first. */
  isFilled?: boolean;
  children: ReactNode;
}

/** A row of chips that scrolls sideways. */
export const Carousel = ({ name, isFilled = false, children }: Props) => {
  const row = useRef<ScrollView>(null);
  const rewind = () => row.current?.scrollTo({ x: 0, animated: false });

  return (
    <ScrollView
      ref={row}
      horizontal
      role="group"
      aria-label={name}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      onContentSizeChange={isFilled ? rewind : undefined}
      style={layout.fill}
      contentContainerStyle={[styles.content, isFilled && styles.filled]}
    >
      {children}
    </ScrollView>
  );
};
