import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import type { StackRoutes } from "@jackdaw/app/src/common/routes";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { memo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import type { HistoryAnswer, HistoryItem } from "../services/answer";
import type { SearchStore } from "../services/searchStore";
import { useRestart } from "../services/useRestart";
import { useRowGestures } from "../services/useRowGestures";
import { CardTitle } from "./CardTitle";
import { EndlessList, ShortList } from "./ClipLists";
import { ClipMenu } from "./ClipMenu";
import { ClipRow } from "./ClipRow";
import { roomOf } from "./RowContent";

export interface PaneProps {
  search: SearchStore;
  /** The clip that shows beside the list. */
  openId: string | undefined;
  onOpen: (clip: StackRoutes["ClipDetail"]) => void;
}

interface ClipsProps extends PaneProps {
  answer: HistoryAnswer;
  width: number;
  onEndReached: () => void;
}

/** Draws one answer. A new query starts from the top. */
export const Clips = memo(
  ({ answer, width, search, openId, onOpen, onEndReached }: ClipsProps) => {
    const now = useNow();
    const room = roomOf(width, useWindowDimensions().fontScale);
    const [held, setHeld] = useState<ClipSummary | null>(null);
    const selected = useStore(search, (state) => state.selected);
    const resets = useStore(search, (state) => state.resets);
    const { key, onScroll } = useRestart(answer.query, resets);
    const { toggleSelected, togglePins } = search.getState();

    const select = ({ id }: ClipSummary) =>
      toggleSelected(
        id,
        answer.items.map(({ clip }) => clip.id),
      );
    const { land, press, swipe } = useRowGestures(
      {
        open: ({ id, match }) => onOpen({ id, search: match?.query }),
        showMenu: setHeld,
        select,
      },
      selected === null,
    );

    const renderItem = ({ item }: { item: HistoryItem }) => (
      <>
        {item.opensCard && <CardTitle answer={answer} firstClip={item.clip} />}
        <ClipRow
          {...item}
          room={room}
          now={now}
          isOpen={item.clip.id === openId}
          isSelected={selected?.has(item.clip.id)}
          direction={
            item.clip.id === swipe.shown?.id ? swipe.shown.direction : null
          }
          swipeOffset={swipe.offset}
          onLand={land}
          onPress={press}
          onTogglePins={togglePins}
        />
      </>
    );

    const shared = { answer, renderItem, onScroll };

    return (
      <>
        <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
          <View
            collapsable={false}
            style={styles.list}
            onStartShouldSetResponderCapture={() => land(null)}
          >
            {answer.isShort ? (
              <ShortList key={key} {...shared} />
            ) : (
              <EndlessList key={key} {...shared} onEndReached={onEndReached} />
            )}
          </View>
        </GestureDetector>
        {held && (
          <ClipMenu
            clip={held}
            onSelect={select}
            onClose={() => setHeld(null)}
          />
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({ list: { flex: 1 } });
