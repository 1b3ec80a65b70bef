import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { dayOf } from "@jackdaw/common/insights/typingStat";
import type { Subscribe } from "@jackdaw/common/system/signal";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

/** While the screen shows, reads again after a change, a return to the app or the turn of the day. */
const useDailyQuery = <Data>(
  name: string,
  read: () => Promise<Data>,
  onChange: Subscribe,
) => {
  const client = useQueryClient();
  const { lifecycle } = useServices().ports;

  useEffect(() => {
    const stops = [onChange, lifecycle.onChange].map((subscribe) =>
      subscribe(() => void client.invalidateQueries({ queryKey: [name] })),
    );
    return () => stops.forEach((stop) => stop());
  }, [client, lifecycle, name, onChange]);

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
