import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { HistoryAnswer, HistoryItem } from "../services/answer";
import { useRestart } from "../services/useRestart";
import { useRowGestures } from "../services/useRowGestures";
import { CardTitle } from "./CardTitle";
import { EndlessList, ShortList } from "./ClipLists";
import { ClipMenu } from "./ClipMenu";
import { ClipRow } from "./ClipRow";

export interface Selection {
  /** The clip that shows beside the list. */
  selectedId: string | null;
  onOpen: (id: string) => void;
}

interface ClipsProps extends Selection {
  answer: HistoryAnswer;
  round: number;
  onEndReached: () => void;
}

/** Draws one answer. A new query starts from the top. */
export const Clips = memo(
  ({ answer, round, selectedId, onOpen, onEndReached }: ClipsProps) => {
    const now = useNow();
    const [held, setHeld] = useState<ClipSummary | null>(null);
    const { key, onScroll } = useRestart(answer.query, round);
    const { land, press, swipe } = useRowGestures({
      open: ({ id }) => onOpen(id),
      showMenu: setHeld,
    });

    const renderItem = ({ item }: { item: HistoryItem }) => (
      <>
        {item.opensCard && <CardTitle answer={answer} firstClip={item.clip} />}
        <ClipRow
          {...item}
          words={answer.words}
          now={now}
          isSelected={item.clip.id === selectedId}
          direction={
            item.clip.id === swipe.shown?.id ? swipe.shown.direction : null
          }
          swipeOffset={swipe.offset}
          onLand={land}
          onPress={press}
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
        {held && <ClipMenu clip={held} onClose={() => setHeld(null)} />}
      </>
    );
  },
);

const styles = StyleSheet.create({ list: { flex: 1 } });
