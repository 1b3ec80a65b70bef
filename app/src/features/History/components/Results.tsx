import {
  EmptyState,
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { t } from "@jackdaw/common/translations/translate";
import type { Ref } from "react";
import { useStore } from "zustand";
import type { SearchStore } from "../services/searchStore";
import { useHistory } from "../services/useHistory";
import type { ListHandle } from "../services/useRestart";
import { Clips, type Selection } from "./Clips";

interface ResultsProps extends Selection {
  search: SearchStore;
  list: Ref<ListHandle>;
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
