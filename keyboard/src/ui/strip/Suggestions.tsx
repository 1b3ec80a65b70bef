import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { TypedPin } from "@jackdaw/keyboard/src/engine/offers/typedPin";
import type { Suggestion } from "@jackdaw/keyboard/src/engine/typing/suggestions";
import { View } from "react-native";
import { useModel, useView } from "../context";
import { Carousel } from "../parts/Carousel";
import { Pill } from "../parts/Pill";
import { Remark } from "../parts/Remark";
import { layout } from "../theme";
import { usePressOrHold } from "../touch/usePressOrHold";
import { ClipChip } from "../tray/ClipChip";
import { useBriefState } from "../useBriefState";

/** A pin takes the last of the three places. A correction is never there. */
const WORDS_BESIDE_PIN = 2;
/** Of the keyboard's width. It gives even thirds, unless one word needs more. */
const MIN_WIDTH_SHARE = 0.24;
const FORGOTTEN_MS = 1_500;

interface WordProps {
  suggestion: Suggestion;
  minWidth: number;
  onForget: (suggestion: Suggestion) => void;
}

const Word = ({ suggestion, minWidth, onForget }: WordProps) => {
  const { pick, hasLearned } = useModel();
  const { word, role } = suggestion;
  const gestures = usePressOrHold(
    suggestion,
    pick,
    hasLearned(word) && { label: t("keyboard.forget"), act: onForget },
  );

  return (
    <Pill
      {...gestures}
      tone={role === "correction" ? "tinted" : "bare"}
      // Or it could not be told from the key.
      aria-label={word.length === 1 ? t("keyboard.word", { word }) : undefined}
      accessibilityHint={
        role === "correction" ? t("keyboard.correctionHint") : undefined
      }
      inset={space(1)}
      style={{ flexGrow: 1, minWidth }}
    >
      {role === "typed" ? t("keyboard.asTyped", { word }) : word}
    </Pill>
  );
};

interface Props {
  suggestions: Suggestion[];
  pin: TypedPin | null;
}

/** Long words often differ only in their ends, so none is cut short: the row scrolls. */
export const Suggestions = ({ suggestions, pin }: Props) => {
  const { forget } = useModel();
  const minWidth = useView(({ width }) => width * MIN_WIDTH_SHARE);
  const [forgotten, setForgotten] = useBriefState<Suggestion>(FORGOTTEN_MS);

  if (forgotten)
    return (
      <View role="alert" style={[layout.fill, layout.centered]}>
        <Remark>{t("keyboard.forgotten", { word: forgotten.word })}</Remark>
      </View>
    );

  const onForget = (suggestion: Suggestion) => {
    forget(suggestion.word);
    setForgotten(suggestion);
  };
  const words = pin ? suggestions.slice(0, WORDS_BESIDE_PIN) : suggestions;
  return (
    <Carousel name={t("keyboard.suggestions")} isFilled>
      {words.map((suggestion, slot) => (
        <Word key={slot} {...{ suggestion, minWidth, onForget }} />
      ))}
      {pin && <ClipChip {...pin} style={{ flexGrow: 8, width: minWidth }} />}
    </Carousel>
  );
};
