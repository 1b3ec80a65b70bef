import { Marked } from "@jackdaw/app/src/common/components/Marked";
import { HeaderButton } from "@jackdaw/app/src/common/components/ScreenHeader";
import { counted } from "@jackdaw/common/clips/query";
import { passagesOf } from "@jackdaw/common/system/slices";
import { t } from "@jackdaw/common/translations/translate";
import { useMemo } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useMatches, type Matches } from "../services/useMatches";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";
import { LongText } from "./LongText";

const MatchBar = ({ count, number, step }: Matches) => {
  const styles = useStylesClipDetail();
  return (
    <View style={styles.matchBar}>
      <Text aria-live="polite" variant="titleSmall" style={styles.matchCount}>
        {t("clipDetail.match.place", {
          place: number + 1,
          ...counted(count, true),
        })}
      </Text>
      <HeaderButton
        icon="chevron-up"
        label={t("clipDetail.match.previous")}
        onPress={() => step(-1)}
      />
      <HeaderButton
        icon="chevron-down"
        label={t("clipDetail.match.next")}
        onPress={() => step(1)}
      />
    </View>
  );
};

interface ClipTextProps {
  text: string;
  search: string;
  /** It scrolls by itself, inside its card. */
  scrolls: boolean;
}

export const ClipText = ({ text, search, scrolls }: ClipTextProps) => {
  const styles = useStylesClipDetail();
  const passages = useMemo(
    () => (scrolls ? passagesOf(text) : [text]),
    [text, scrolls],
  );
  const matches = useMatches(passages, search);
  const { current } = matches;

  return (
    <>
      {current && <MatchBar {...matches} />}
      {scrolls ? (
        <LongText passages={passages} search={search} current={current} />
      ) : (
        <Text selectable style={styles.text}>
          <Marked text={text} query={search} current={current?.index} />
        </Text>
      )}
    </>
  );
};
