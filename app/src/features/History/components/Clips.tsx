import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { memo, useEffect, useState, type RefObject } from "react";
import type { HistoryAnswer, HistoryItem } from "../services/answer";
import { EndlessList, ShortList, type ListHandle } from "./ClipLists";
import { ClipMenu } from "./ClipMenu";
import { ClipRow } from "./ClipRow";

export interface Selection {
  /** The clip that shows beside the list. */
  selectedId: string | null;
  onOpen: (id: string) => void;
}

interface ClipsProps extends Selection {
  list: RefObject<ListHandle | null>;
  answer: HistoryAnswer;
  onEndReached: () => void;
}

/** Draws one answer. A new query starts from the top. */
export const Clips = memo(
  ({ answer, list, selectedId, onOpen, onEndReached }: ClipsProps) => {
    const now = useNow();
    const [held, setHeld] = useState<ClipSummary | null>(null);
    useEffect(() => list.current?.scrollToTop(), [list, answer.query]);

    const renderItem = ({ item }: { item: HistoryItem }) => (
      <ClipRow
        {...item}
        words={answer.words}
        now={now}
        isSelected={item.clip.id === selectedId}
        onOpen={onOpen}
        onHold={setHeld}
      />
    );

    return (
      <>
        {answer.isPro ? (
          <EndlessList
            ref={list}
            answer={answer}
            renderItem={renderItem}
            onEndReached={onEndReached}
          />
        ) : (
          <ShortList ref={list} answer={answer} renderItem={renderItem} />
        )}
        {held && <ClipMenu clip={held} onClose={() => setHeld(null)} />}
      </>
    );
  },
);
