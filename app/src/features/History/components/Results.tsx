import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { t } from "@jackdaw/common/translations/translate";
import { useStore } from "zustand";
import type { SearchStore } from "../services/searchStore";
import { useHistory } from "../services/useHistory";
import { Clips, type Selection } from "./Clips";
import { EmptyHistory } from "./EmptyHistory";

export interface ResultsProps extends Selection {
  search: SearchStore;
}

export const Results = ({ search, ...selection }: ResultsProps) => {
  const query = useStore(search, (state) => state.query);
  const round = useStore(search, (state) => state.round);
  const { answer, isError, refetch, loadMore } = useHistory(query);

  if (isError)
    return <ErrorState title={t("history.failed")} onRetry={refetch} />;
  if (!answer) return <LoadingState />;
  if (answer.items.length > 0 || answer.lockedMessage !== null)
    return (
      <Clips
        answer={answer}
        round={round}
        onEndReached={loadMore}
        {...selection}
      />
    );

  return answer.isNarrowed ? (
    <EmptyState
      icon="magnify"
      title={t("clip.noMatch")}
      message={t("history.noMatchHint")}
    />
  ) : (
    <EmptyHistory />
  );
};
