import { useServices } from "@jackdaw/app/src/common/services/context";
import type { Subscribe } from "@jackdaw/common/system/signal";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

/** Reads again on a change, and on each return to the screen or app, since the day may have turned. */
const useQueryWhileShown = <Data>(
  key: string,
  read: () => Promise<Data>,
  onChange: Subscribe,
) => {
  const { lifecycle } = useServices().ports;
  const client = useQueryClient();
  const isShown = useIsFocused();

  useEffect(() => {
    const reread = async () => {
      // Invalidating alone would settle for a first read that is still under way.
      await client.cancelQueries({ queryKey: [key] });
      await client.invalidateQueries({ queryKey: [key] });
    };
    const stops = [onChange, lifecycle.onChange].map((subscribe) =>
      subscribe(() => void reread()),
    );
    return () => stops.forEach((stop) => stop());
  }, [client, key, lifecycle, onChange]);

  return useQuery({
    queryKey: [key],
    queryFn: read,
    enabled: isShown,
    staleTime: 0,
  });
};

export const useTypingReport = () => {
  const { insights } = useServices();
  return useQueryWhileShown("typing", insights.report, insights.onChange);
};

export const useWeeklySummary = () => {
  const { insights, library } = useServices();
  return useQueryWhileShown(
    "summary",
    insights.weeklySummary,
    library.onChange,
  );
};
