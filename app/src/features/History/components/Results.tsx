import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import type { ClipQuery } from "@jackdaw/common/history/query";
import { t } from "@jackdaw/common/translations/translate";
import { memo, useCallback, useEffect, useState, type RefObject } from "react";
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
  query: ClipQuery;
  list: RefObject<ListHandle | null>;
}

export const Results = ({ query, ...rest }: ResultsProps) => {
  const { data: answer, isError, refetch, fetchNextPage } = useHistory(query);
  const loadMore = useCallback(
    () => void fetchNextPage({ cancelRefetch: false }),
    [fetchNextPage],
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

interface ClipsProps extends Omit<ResultsProps, "query"> {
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
