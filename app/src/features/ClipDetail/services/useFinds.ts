import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useServices } from "@jackdaw/app/src/common/services/context";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { useQuery } from "@tanstack/react-query";

/** None without Pro. A long text takes a while, so it is scanned again only when the answer can differ. */
export const useFinds = ({ id, hash, copiedAt }: ClipSummary) => {
  const { finds } = useServices();
  const isPro = useIsPro();
  const { data = [] } = useQuery({
    queryKey: ["finds", id, hash, copiedAt, isPro],
    queryFn: () => finds.of(id),
  });
  return data;
};
