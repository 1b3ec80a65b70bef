import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { useServices } from "@jackdaw/app/src/common/services/context";
import type { Clip, ClipSummary } from "@jackdaw/common/clips/clip";
import { useQuery } from "@tanstack/react-query";

export type WholeClip = Clip & ClipSummary;

/** Its data is null once the clip is deleted. */
export const useClip = (id: string) => {
  const { library } = useServices();
  return useQuery({
    queryKey: [CLIPS_KEY, "whole", id],
    queryFn: () => library.get(id),
  });
};
