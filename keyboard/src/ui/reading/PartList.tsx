import { MIN_TARGET, radius, space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import {
  isPicked,
  partsOf,
  type Part,
  type PartUnit,
} from "@jackdaw/keyboard/src/engine/offers/parts";
import { useMemo, type ReactElement } from "react";
import { FlatList, Pressable, View } from "react-native";
import { useModel, useView } from "../context";
import { Label } from "../parts/Label";
import { GUTTER, layout, themed } from "../theme";
import { allowDoubleTap } from "../touch/DoubleTapGuard";

/** Words are drawn a paragraph at a time, and a longer one in runs of this many. */
const RUN_OF_WORDS = 60;

const useStyles = themed((colors) => ({
  content: { padding: GUTTER },
  paragraph: { flexDirection: "row", flexWrap: "wrap" },
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, padding: GUTTER },
  words: { maxWidth: "100%" },
  lines: { width: "100%" },
  part: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space(2),
    paddingVertical: space(1),
    borderRadius: radius.key,
    backgroundColor: colors.keyboard,
  },
  word: { alignItems: "center" },
  picked: { backgroundColor: colors.primary },
}));

const paragraphsOf = (parts: readonly Part[], unit: PartUnit) => {
  const most = unit === "words" ? RUN_OF_WORDS : 1;
  const paragraphs: Part[][] = [];
  for (const part of parts) {
    const last = paragraphs.at(-1);
    if (last && last.length < most && !part.gap.includes("\n")) last.push(part);
    else paragraphs.push([part]);
  }
  return paragraphs;
};

interface PartProps {
  part: Part;
  parts: readonly Part[];
  unit: PartUnit;
}

const PartButton = ({ part, parts, unit }: PartProps) => {
  const { toggle, extendTo } = useModel().reading;
  const styles = useStyles();
  const isOn = useView(({ reading }) => isPicked(reading?.picks ?? [], part));
  const indent = unit === "lines" ? (part.gap.split("\n").pop() ?? "") : "";

  return (
    <Pressable
      // Neighbours are picked in quick succession.
      {...allowDoubleTap}
      role="checkbox"
      aria-checked={isOn}
      accessibilityActions={[{ name: "extend", label: t("tray.parts.extend") }]}
      onAccessibilityAction={() => extendTo(part, parts)}
      onLongPress={() => extendTo(part, parts)}
      onPress={() => toggle(part)}
      style={({ pressed }) => [
        styles.target,
        styles[unit],
        pressed && layout.pressed,
      ]}
    >
      <View
        style={[
          styles.part,
          unit === "words" && styles.word,
          isOn && styles.picked,
        ]}
      >
        <Label color={isOn ? "onPrimary" : "text"}>{indent + part.text}</Label>
      </View>
    </Pressable>
  );
};

interface Props {
  text: string;
  unit: PartUnit;
  header: ReactElement;
  footer: ReactElement | null;
}

/** A text to read, whose words or lines a tap picks. */
export const PartList = ({ text, unit, header, footer }: Props) => {
  const styles = useStyles();
  const parts = useMemo(() => partsOf(text, unit), [text, unit]);
  const paragraphs = useMemo(() => paragraphsOf(parts, unit), [parts, unit]);

  return (
    <FlatList
      role="group"
      aria-label={t("tray.wholeText")}
      data={paragraphs}
      renderItem={({ item }) => (
        <View style={styles.paragraph}>
          {item.map((part) => (
            <PartButton
              key={part.index}
              part={part}
              parts={parts}
              unit={unit}
            />
          ))}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    />
  );
};
