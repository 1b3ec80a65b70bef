import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import { memo, useEffect, useState, type RefObject } from "react";
import { useStore } from "zustand";
import type { SearchStore } from "../services/searchStore";
import type { HistoryAnswer, HistoryItem } from "../services/answer";
import { useHistory } from "../services/useHistory";
import { EndlessList, ShortList, type ListHandle } from "./ClipLists";
import { ClipMenu } from "./ClipMenu";
import { ClipRow } from "./ClipRow";

export interface Selection {
  /** The clip that shows beside the list. */
  selectedId: string | null;
  onOpen: (id: string) => void;
}

interface ResultsProps extends Selection {
  search: SearchStore;
  list: RefObject<ListHandle | null>;
}

export const Results = ({ search, ...rest }: ResultsProps) => {
  const { answer, isError, refetch, loadMore } = useHistory(
    useStore(search, ({ query }) => query),
  );

  if (isError)
    return <ErrorState title={t("history.failed")} onRetry={refetch} />;
  if (!answer) return <LoadingState />;
  if (answer.items.length > 0 || answer.lockedMessage !== null)
    return <Clips answer={answer} onEndReached={loadMore} {...rest} />;

  return answer.isNarrowed ? (
    <EmptyState
      icon="magnify"
      title={t("clip.noMatch")}
      message={t("history.noMatchHint")}
    />
  ) : (
    <EmptyState
      icon="clipboard-text-outline"
      title={t("history.empty")}
      message={t("history.emptyHint")}
    />
  );
};

interface ClipsProps extends Omit<ResultsProps, "search"> {
  answer: HistoryAnswer;
  onEndReached: () => void;
}

const Clips = memo(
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
