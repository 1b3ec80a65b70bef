import { Marked } from "@jackdaw/app/src/common/components/Marked";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { StyleSheet, Text, View, type LayoutChangeEvent } from "react-native";
import type { MatchPlace } from "../services/useMatches";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";

/** How far below the top of the view the line of the current match ends. */
const MATCH_DEPTH = space(20);

interface LongTextProps {
  passages: string[];
  search: string;
  /** It is scrolled into view. */
  current: MatchPlace | undefined;
}

/** The whole of a long text, of which only the passages in view are drawn. */
export const LongText = ({ passages, search, current }: LongTextProps) => {
  const styles = useStylesClipDetail();
  const list = useRef<FlashListRef<string>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [width, setWidth] = useState(0);
  const [reached, setReached] = useState<MatchPlace>();
  const goal = isLoaded && width > 0 && current !== reached && current;

  const scrollTo = (place: MatchPlace, { nativeEvent }: LayoutChangeEvent) => {
    setReached(place);
    void list.current?.scrollToIndex({
      index: place.passage,
      viewOffset: nativeEvent.layout.height - MATCH_DEPTH,
      animated: false,
    });
  };

  return (
    <View style={styles.viewer}>
      <View style={StyleSheet.absoluteFill}>
        <FlashList
          ref={list}
          nestedScrollEnabled
          role="document"
          aria-label={t("clipDetail.text")}
          tabIndex={0}
          data={passages}
          onLoad={() => setIsLoaded(true)}
          onContentSizeChange={setWidth}
          renderItem={({ item, index }) => (
            <Text selectable style={styles.text}>
              <Marked
                text={item}
                query={search}
                current={index === current?.passage ? current.index : undefined}
              />
            </Text>
          )}
        />
      </View>
      {goal && (
        // A part of a text cannot be measured, but an unseen copy that ends with it can.
        <Text
          key={`${goal.passage} ${goal.index}`}
          aria-hidden
          onLayout={(event) => scrollTo(goal, event)}
          style={[styles.text, styles.unseen, { width }]}
        >
          <Marked
            text={passages[goal.passage]?.slice(0, goal.end) ?? ""}
            query={search}
          />
        </Text>
      )}
    </View>
  );
};
