import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useQuery } from "@tanstack/react-query";

export const useHasClips = () => {
  const { library } = useServices();
  const { data } = useQuery({
    queryKey: [CLIPS_KEY, "count"],
    queryFn: () => library.count(),
  });
  return data !== undefined && data.visible + data.hidden > 0;
};
