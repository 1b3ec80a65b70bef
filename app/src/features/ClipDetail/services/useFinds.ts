import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useQuery } from "@tanstack/react-query";

/** None without Pro. */
export const useFinds = (clipId: string) => {
  const { finds } = useServices();
  return (
    useQuery({
      queryKey: [CLIPS_KEY, "finds", clipId],
      queryFn: () => finds.of(clipId),
    }).data ?? []
  );
};
