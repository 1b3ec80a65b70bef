import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { t } from "@jackdaw/common/translations/translate";
import { useStore } from "zustand";
import { isFiltered } from "../services/page";
import { useHistory } from "../services/useHistory";
import { Clips, type PaneProps } from "./Clips";
import { EmptyHistory } from "./EmptyHistory";

export const Results = (props: PaneProps & { width: number }) => {
  const query = useStore(props.search, (state) => state.query);
  const showsAllPins = useStore(props.search, (state) => state.showsAllPins);
  const { answer, isError, refetch, loadMore } = useHistory(
    query,
    showsAllPins,
  );

  if (isError)
    return <ErrorState title={t("history.failed")} onRetry={refetch} />;
  if (!answer) return <LoadingState />;
  if (answer.items.length > 0 || answer.lockedMessage !== null)
    return <Clips answer={answer} onEndReached={loadMore} {...props} />;

  return answer.isNarrowed ? (
    <EmptyState
      icon="magnify"
      title={t("clip.noMatch")}
      message={t(
        isFiltered(answer.query)
          ? "history.noMatchFilteredHint"
          : "history.noMatchHint",
      )}
    />
  ) : (
    <EmptyHistory />
  );
};
