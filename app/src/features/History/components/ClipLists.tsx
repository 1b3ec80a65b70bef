import { Notice } from "@jackdaw/app/src/common/components/Notice";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { AutoCaptureOffer } from "@jackdaw/app/src/features/Access";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { FlashList } from "@shopify/flash-list";
import { Fragment, type ReactElement } from "react";
import { Platform, ScrollView, View, type ScrollViewProps } from "react-native";
import type { HistoryAnswer, HistoryItem } from "../services/answer";

interface ListProps {
  answer: HistoryAnswer;
  renderItem: (info: { item: HistoryItem }) => ReactElement;
  onScroll: () => void;
}

const scrolling = {
  contentContainerStyle: { padding: space(4), paddingTop: space(2) },
  keyboardShouldPersistTaps: "handled",
  // A browser takes any scroll for a drag, even the one that follows a key.
  keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
} satisfies ScrollViewProps;

/** Every row of a short list, and the banner that counts what the free tier hides. */
export const ShortList = ({ answer, renderItem, onScroll }: ListProps) => {
  const navigation = useAppNavigation();

  return (
    <ScrollView onScroll={onScroll} scrollEventThrottle={100} {...scrolling}>
      <View role="list" aria-label={t("history.list")}>
        {answer.items.map((item) => (
          <Fragment key={item.clip.id}>{renderItem({ item })}</Fragment>
        ))}
      </View>
      {answer.lockedMessage !== null && (
        <Notice
          icon="lock-outline"
          message={answer.lockedMessage}
          onPress={() => navigation.navigate("Upgrade")}
        />
      )}
      {!answer.isNarrowed && <AutoCaptureOffer />}
    </ScrollView>
  );
};

/** Points of list drawn beyond the screen. A search draws less, since each key redraws all of it. */
const DRAW_AHEAD = { browsing: 250, searching: 40 };
/** Rows that are kept for reuse are redrawn at each key too. */
const SPARE_ROWS = 1;

/** About two screenfuls. */
const TOP_ROWS = 20;

// The list holds still around the keys that it knows. Rows at the top go by their place, so that a
// new clip comes into view there. Further down they go by their clip, so that nothing shifts.
const keyOf = ({ clip }: HistoryItem, index: number) =>
  index < TOP_ROWS ? String(index) : clip.id;

/** A long history. Only the rows near the screen are drawn. */
export const EndlessList = ({
  answer,
  renderItem,
  onScroll,
  onEndReached,
}: ListProps & { onEndReached: () => void }) => (
  <FlashList
    onScroll={onScroll}
    role="list"
    aria-label={t("history.list")}
    data={answer.items}
    drawDistance={DRAW_AHEAD[answer.isNarrowed ? "searching" : "browsing"]}
    maxItemsInRecyclePool={SPARE_ROWS}
    keyExtractor={keyOf}
    renderItem={renderItem}
    onEndReached={onEndReached}
    onEndReachedThreshold={answer.isNarrowed ? 0.25 : 1}
    {...scrolling}
  />
);
