import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { dayOf } from "@jackdaw/common/insights/week";
import type { Subscribe } from "@jackdaw/common/system/signal";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

/** Reads again after a change and when the day turns, but only while the screen shows. */
const useDailyQuery = <Data>(
  name: string,
  read: () => Promise<Data>,
  onChange: Subscribe,
) => {
  const client = useQueryClient();
  useEffect(
    () => onChange(() => void client.invalidateQueries({ queryKey: [name] })),
    [client, name, onChange],
  );

  return useQuery({
    queryKey: [name, dayOf(useNow())],
    queryFn: read,
    enabled: useIsFocused(),
    staleTime: 0,
  });
};

export const useTypingReport = () => {
  const { insights } = useServices();
  return useDailyQuery("typing", insights.report, insights.onChange);
};

export const useWeeklySummary = () => {
  const { insights, library } = useServices();
  return useDailyQuery("summary", insights.weeklySummary, library.onChange);
};
